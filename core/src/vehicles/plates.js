import { plainText } from '../input/index.js';
import { stateOfPlateCode } from '../regions/index.js';

const STATE_SERIES = /^([A-Z]{2})(\d{1,2})([A-Z]{1,3})(\d{4})$/;
const BHARAT_SERIES = /^(\d{2})(BH)(\d{4})([A-Z]{1,2})$/;
const SHORT_NUMBER = /^([A-Z]{2}\d{1,2}[A-Z]{1,3})(\d{1,3})$/;

const partsOf = (plate) => (STATE_SERIES.exec(plate) ?? BHARAT_SERIES.exec(plate))?.slice(1);

/** A plate in upper case with no spaces. One that only lacks its leading zeros comes back with a `suggestion`. */
export function readPlate(text) {
  const plate = plainText(text)
    .toUpperCase()
    .replace(/[\s.\-–—_/·]/g, '');
  if (partsOf(plate)) return { value: plate };
  const short = SHORT_NUMBER.exec(plate);
  return { problem: 'plate', ...(short && { suggestion: short[1] + short[2].padStart(4, '0') }) };
}

const withoutPadding = (plate) => plate.replace(/^([A-Z]{2})0(\d)/, '$1$2');

/** Whether two stored plates are one registration. An office's number is written both as 01 and as 1. */
export const isSamePlate = (a, b) => Boolean(a && b) && withoutPadding(a) === withoutPadding(b);

export const formatPlate = (plate) => partsOf(plate)?.join(' ') ?? plate;

export const hasUnknownStateCode = (plate) => STATE_SERIES.test(plate) && !stateOfPlateCode(plate.slice(0, 2));

/** Which of India's four plate colourings a vehicle wears. */
export function plateKindOf({ type, fuelType }) {
  const use = type === 'autoRickshaw' ? 'commercial' : 'private';
  return fuelType === 'electric' ? `${use}Electric` : use;
}
