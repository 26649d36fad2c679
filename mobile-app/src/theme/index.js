import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './colors';

export { TINT_OF } from './colors';
export * from './scales';
export * from './typography';

/** `<Scheme value="dark">` sets the colours of everything inside it. */
export const Scheme = createContext('light');

export const useScheme = () => useContext(Scheme);

export const useColors = () => PALETTES[useScheme()];

/** Gives a hook for styles that depend on the colours. Each scheme's sheet is built once. */
export function makeStyles(build) {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  };
}
