import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const Services = createContext(null);

/** What the entry file handed in. For hooks: screens use the hooks built on it. */
export const useServices = () => useContext(Services);

/** `[value, choose]` for one of this device's preferences: language, theme, units or notifications. */
export function usePreference(name) {
  const { preferences } = useServices();
  return [useStore(preferences.state, (state) => state[name]), (value) => preferences.choose({ [name]: value })];
}
