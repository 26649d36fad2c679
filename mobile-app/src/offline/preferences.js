import { createStore } from 'zustand/vanilla';
import { scopedStorage } from './scopedStorage';

// 'device' follows the phone's own setting.
const DEFAULTS = { language: 'device', theme: 'device', units: 'km', notifications: true };
const CHOICES = { theme: ['device', 'light', 'dark'], units: ['device', 'km', 'mi'] };

const isChoice = ([name, value]) => typeof value === typeof DEFAULTS[name] && (CHOICES[name]?.includes(value) ?? true);

/** Choices that belong to this device, whoever is signed in. */
export function createPreferences({ storage: deviceStorage }) {
  const storage = scopedStorage(deviceStorage, 'device/');
  const state = createStore(() => DEFAULTS);
  return {
    state,
    async load() {
      const stored = (await storage.read('preferences')) ?? {};
      state.setState(Object.fromEntries(Object.entries(stored).filter(isChoice)));
    },
    choose(choices) {
      state.setState(choices);
      return storage.write('preferences', state.getState());
    },
  };
}
