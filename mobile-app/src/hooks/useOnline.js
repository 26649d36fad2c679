import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);

export default function useOnline() {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
