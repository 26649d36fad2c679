import { useEffect, useEffectEvent, useState } from 'react';
import Field from './Field';

const PAUSE_MS = 300;

/** Calls `onSearch` once typing pauses. */
export default function SearchField({ initial = '', onSearch, ...props }) {
  const [typed, setTyped] = useState(null);
  const search = useEffectEvent(() => onSearch(typed.trim()));

  useEffect(() => {
    const timer = typed === null ? undefined : setTimeout(() => search(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return <Field label="Search" type="search" maxLength={80} value={typed ?? initial} onChange={setTyped} {...props} />;
}
