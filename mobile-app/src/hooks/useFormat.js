import i18n from '../i18n';
import { createFormat } from '../i18n/format';
import { useCurrentLanguage } from './useLanguage';
import { usePreference, useServices } from './useServices';
import useToday from './useToday';

const formats = new Map();

function formatFor(language, locale, units, today) {
  const key = [language, units, today].join();
  if (!formats.has(key)) {
    const inMiles = units === 'device' ? locale.usesMiles() : units === 'mi';
    const uses24HourClock = locale.uses24HourClock();
    formats.set(key, createFormat({ t: i18n.getFixedT(language), inMiles, uses24HourClock, today }));
  }
  return formats.get(key);
}

/** See i18n/format.js. */
export default function useFormat() {
  const [units] = usePreference('units');
  return formatFor(useCurrentLanguage(), useServices().locale, units, useToday());
}
