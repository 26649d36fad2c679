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

/**
 * Gives a function from a few props, each with a few values, to their style. Each style is made once, which spares a
 * browser from writing it into every element and a phone from comparing it at every render.
 */
export function styleCache(build) {
  const styles = new Map();
  return (...props) => {
    const key = props.join();
    if (!styles.has(key)) styles.set(key, StyleSheet.create({ style: build(...props) }).style);
    return styles.get(key);
  };
}
