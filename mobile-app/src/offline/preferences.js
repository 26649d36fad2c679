import { createStore } from 'zustand/vanilla';
import { scopedStorage } from './scopedStorage';

// 'device' follows the phone's own setting.
const DEFAULTS = { language: 'device', theme: 'device', units: 'km', notifications: true };

/** Choices that belong to this device, whoever is signed in. */
export function createPreferences({ storage: deviceStorage }) {
  const storage = scopedStorage(deviceStorage, 'device/');
  const state = createStore(() => DEFAULTS);
  return {
    state,
    load: async () => state.setState({ ...(await storage.read('preferences')) }),
    choose(choices) {
      state.setState(choices);
      return storage.write('preferences', state.getState());
    },
  };
}
