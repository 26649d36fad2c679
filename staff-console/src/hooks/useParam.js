import { useSearchParams } from 'react-router';

/** `[value, set]` for a filter that is kept in the address, so that reloads and links keep it. Unset is undefined. */
export default function useParam(name) {
  const [params, setParams] = useSearchParams();

  function set(value) {
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true, preventScrollReset: true });
  }

  return [params.get(name) ?? undefined, set];
}
