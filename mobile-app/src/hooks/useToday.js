import { localDay, MINUTE_MS } from '@pahiya/core/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const listeners = new Set();
const tell = () => listeners.forEach((listener) => listener());
let watch;

function subscribe(listener) {
  listeners.add(listener);
  watch ??= { timer: setInterval(tell, MINUTE_MS), foreground: AppState.addEventListener('change', tell) };
  return () => {
    listeners.delete(listener);
    if (listeners.size) return;
    clearInterval(watch.timer);
    watch.foreground.remove();
    watch = undefined;
  };
}

/** Today on this device's calendar. It changes at midnight, also on a screen that stays open. */
export default function useToday() {
  return useSyncExternalStore(subscribe, () => localDay(Date.now()));
}
