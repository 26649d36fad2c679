import { useRef, useState } from 'react';

/** Gives `[isBusy, run]`. While a promise from `action` is pending, `run` does nothing. */
export default function useBusy(action) {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);

  function mark(value) {
    isRunning.current = value;
    setBusy(value);
  }

  function run(...input) {
    if (isRunning.current) return undefined;
    const result = action?.(...input);
    if (!result?.finally) return result;
    mark(true);
    return result.finally(() => mark(false));
  }
  return [isBusy, run];
}
