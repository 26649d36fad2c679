import { localDay, MINUTE_MS } from '@pahiya/core/dates';
import { useSyncExternalStore } from 'react';
import { memoize } from '../libs/memoize';
import { useServices } from './useServices';

/** Every component shares one timer and one watch on the foreground. */
const subscriberFor = memoize((foreground) => {
  const listeners = new Set();
  const tell = () => listeners.forEach((listener) => listener());
  let timer;
  let stopWatching;

  return (listener) => {
    if (!listeners.size) {
      timer = setInterval(tell, MINUTE_MS);
      stopWatching = foreground.watch(tell);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size) return;
      clearInterval(timer);
      stopWatching();
    };
  };
});

let last = {};

// Every figure on a screen asks at each render, and a day can only change with the minute.
function readToday() {
  const minute = Math.floor(Date.now() / MINUTE_MS);
  if (minute !== last.minute) last = { minute, day: localDay(minute * MINUTE_MS) };
  return last.day;
}

/** Today on this device's calendar. It changes at midnight, also on a screen that stays open. */
export default function useToday() {
  return useSyncExternalStore(subscriberFor(useServices().foreground), readToday);
}
