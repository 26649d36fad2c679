import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** A value once it has stopped changing, so that a search is sent after typing and not for each letter. */
export default function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (value === settled) return undefined;
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value, settled]);
  return settled;
}
