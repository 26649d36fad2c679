import { useEffect, useEffectEvent, useState } from 'react';
import Field from './Field';

const PAUSE_MS = 300;

/** Calls `onSearch` once typing pauses. Out of focus it shows `value`, the search in force, which Back can change. */
export default function SearchField({ value = '', onSearch, ...props }) {
  const [typed, setTyped] = useState(null);
  const search = useEffectEvent(() => onSearch(typed.trim()));

  useEffect(() => {
    const timer = typed === null ? undefined : setTimeout(() => search(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  function leave() {
    if (typed !== null && typed.trim() !== value) onSearch(typed.trim());
    setTyped(null);
  }

  return (
    <Field
      label="Search"
      type="search"
      maxLength={80}
      value={typed ?? value}
      onChange={setTyped}
      onBlur={leave}
      {...props}
    />
  );
}
