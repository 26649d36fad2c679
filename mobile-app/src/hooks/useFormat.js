import { useTranslation } from 'react-i18next';
import { createFormat } from '../i18n/format';
import { usePreference, useServices } from './useServices';
import useToday from './useToday';

const formats = new Map();

function formatFor(i18n, locale, units, today) {
  const key = [i18n.language, units, today].join();
  if (!formats.has(key)) {
    const inMiles = units === 'device' ? locale.usesMiles() : units === 'mi';
    const uses24HourClock = locale.uses24HourClock();
    formats.set(key, createFormat({ t: i18n.getFixedT(i18n.language), inMiles, uses24HourClock, today }));
  }
  return formats.get(key);
}

/** See i18n/format.js. */
export default function useFormat() {
  const { i18n } = useTranslation();
  const [units] = usePreference('units');
  return formatFor(i18n, useServices().locale, units, useToday());
}
