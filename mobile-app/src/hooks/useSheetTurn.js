// An iPhone presents one thing at a time. A sheet, picker or share sheet that is asked for while a sheet is up, or
// still going, never appears, and whatever waits for its answer waits for ever.
import { useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const TAKES_TURNS = Platform.OS === 'ios';
// A Modal that is unmounted does not say when it has gone.
const CLOSING_MS = 150;

const line = createStore(() => ({ turns: [] }));

/** Calls `next` once a sheet that has just been closed is off the screen. */
export function afterClosing(next) {
  if (TAKES_TURNS) setTimeout(next, CLOSING_MS);
  else next();
}

/** Whether a sheet may show yet. */
export function useSheetTurn() {
  const id = useId();
  useLayoutEffect(() => {
    const turn = { id };
    line.setState(({ turns }) => ({ turns: [...turns, turn] }));
    return () => afterClosing(() => line.setState(({ turns }) => ({ turns: turns.filter((one) => one !== turn) })));
  }, [id]);
  return useStore(line, ({ turns }) => !TAKES_TURNS || turns[0]?.id === id);
}
