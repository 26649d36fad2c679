import { fuelUnitOf } from '../fuel/index.js';
import { MAX_AMOUNT_INR, roundTo } from '../money/index.js';
import { KM_PER_MILE } from '../odometer/index.js';
import { isBlankCell, isTotalsRow, readCellDay, readCellNumber } from '../sheets/index.js';

const LITRES_IN = { gallon: 3.785411784, ukGallon: 4.54609 };
// "forgot" or a formula's #DIV/0! in place of a reading means that there is none.
const NO_FIGURE = /^(#.*|[^\d०-९０-９]*)$/;
const ONE_GROUP = /^[^\d,]*[1-9]\d{0,2},\d{3}\D*$/;

/** People type 4,5 litres beside 12,400 km. No reading has three decimals, and no amount is padded to three. */
export const showsCommaGroups = ({ odometer = '', amount = '' }) =>
  ONE_GROUP.test(odometer) || (ONE_GROUP.test(amount) && /,\d\d0/.test(amount));

/** A draft's figures in our units, `{ date, amountInr, quantity, odometerKm }`, or else a `reason` and its `value`. */
export function figuresOf(draft, { order, mark, groupsWithCommas, askDistanceUnit }) {
  const date = readCellDay(draft.date ?? '', order);
  const refusal = (reason, value) => ({ date, reason, value });
  if (draft.skip) return refusal(draft.skip);
  if (!date && isTotalsRow(draft.row)) return refusal('total');
  if (!date) return isBlankCell(draft.date ?? '') ? refusal('noDate') : refusal('badDate', draft.date);

  const optional = (cell = '') => (NO_FIGURE.test(cell) ? { value: null } : readCellNumber(cell, mark));
  const isBad = ({ problem, value }) => Boolean(problem) || value < 0;
  const ungrouped = (cell = '') => (groupsWithCommas && ONE_GROUP.test(cell) ? cell.replace(',', '') : cell);
  const amount = readCellNumber(ungrouped(draft.amount), mark);
  const [odometer, volume] = [optional(ungrouped(draft.odometer)), optional(draft.quantity)];
  const price = amount.value && volume.value ? {} : optional(draft.unitPrice);
  if (isBad(amount) || amount.unit) return refusal('badAmount', draft.amount);
  if (isBad(price)) return refusal('badAmount', draft.unitPrice);
  if (isBad(odometer)) return refusal('badOdometer', draft.odometer);
  if (isBad(volume)) return refusal('badQuantity', draft.quantity);

  const amountInr = roundTo(amount.value || price.value * volume.value, 2) || null;
  if (amountInr > MAX_AMOUNT_INR) return refusal('amountTooBig');

  const volumeUnit = volume.unit === 'gallon' ? (draft.volumeUnit ?? 'gallon') : (volume.unit ?? draft.volumeUnit);
  const bought = volume.value || (price.value ? roundTo(amountInr / price.value, 2) : 0);
  // The weight of a volume of gas is not known.
  const perUnit =
    volumeUnit === 'gasVolume' ? 0 : (fuelUnitOf(draft.fuelType) === 'litre' && LITRES_IN[volumeUnit]) || 1;
  const isInMiles = odometer.value && (odometer.unit ?? draft.distanceUnit ?? askDistanceUnit()) === 'mile';
  return {
    date,
    amountInr,
    quantity: roundTo(bought * perUnit, 3) || null,
    odometerKm: Math.round(odometer.value * (isInMiles ? KM_PER_MILE : 1)) || null,
  };
}
