import { fuelUnitOf } from '../fuel/index.js';
import { roundTo } from '../money/index.js';
import { KM_PER_MILE } from '../odometer/index.js';
import { RECORD_TYPES } from '../records/index.js';
import { isBlankCell, isTotalsRow, readCellNumber } from '../sheets/index.js';

const LITRES_IN = { gallon: 3.785411784, ukGallon: 4.54609 };
// "forgot" or a formula's #DIV/0! in place of a reading means that there is none.
const NO_FIGURE = /^(#.*|[^\d०-९௦-௯０-９]*)$/;
const ONE_GROUP = /^[^\d,]*[1-9]\d{0,2},\d{3}\D*$/;
const { fields } = RECORD_TYPES.expense;

/** People type 4,5 litres beside 12,400 km. No reading has three decimals, and no amount is padded to three. */
export const showsCommaGroups = ({ odometer = '', amount = '' }) =>
  ONE_GROUP.test(odometer) || (ONE_GROUP.test(amount) && /,\d\d0/.test(amount));

export const isInGallons = ({ volumeUnit }) => volumeUnit in LITRES_IN;

const isBad = ({ problem, value }) => Boolean(problem) || value < 0;
const breaks = (field, value) => value !== null && !field.safeParse(value).success;

/**
 * A draft's figures in our units, `{ date, amountInr, quantity, odometerKm, distanceKm, isFree }`, or else a `reason`
 * and its `value`.
 * @param {import('./rows.js').Draft} draft
 * @param {import('./conventions.js').Conventions} conventions
 */
export function figuresOf(draft, { dayOf, mark, groupsWithCommas, distanceUnitOf, rupeesPerUnit, fuelPrice }) {
  const date = dayOf(draft.date ?? '');
  const refusal = (reason, value) => ({ date, reason, value });
  if (!date && isTotalsRow(draft.row)) return refusal('total');
  if (!date) return isBlankCell(draft.date ?? '') ? refusal('noDate') : refusal('badDate', draft.date);

  const optional = (cell) => (!cell || NO_FIGURE.test(cell) ? { value: null } : readCellNumber(cell, mark));
  const ungrouped = (cell = '') => (groupsWithCommas && ONE_GROUP.test(cell) ? cell.replace(',', '') : cell);
  const signed = readCellNumber(ungrouped(draft.amount).replace(/^free$/i, '0'), mark);
  const amount = draft.isNegated ? { ...signed, value: -signed.value } : signed;
  const odometer = optional(ungrouped(draft.odometer));
  const volume = optional(draft.quantity);
  const price = amount.value && volume.value ? {} : optional(draft.unitPrice);
  if (isBad(amount) || amount.unit) return refusal('badAmount', draft.amount);
  if (isBad(price)) return refusal('badAmount', draft.unitPrice);
  if (isBad(odometer)) return refusal('badOdometer', draft.odometer);
  if (isBad(volume)) return refusal('badQuantity', draft.quantity);

  const paid = amount.value || price.value * volume.value;
  const volumeUnit =
    volume.unit === 'gallon' && isInGallons(draft) ? draft.volumeUnit : (volume.unit ?? draft.volumeUnit);
  const bought = volume.value || (price.value ? roundTo(paid / price.value, 2) : 0);
  // The weight of a volume of gas is not known.
  const perUnit =
    volumeUnit === 'gasVolume' ? 0 : (fuelUnitOf(draft.fuelType) === 'litre' && LITRES_IN[volumeUnit]) || 1;
  const quantity = (bought && roundTo(bought * perUnit, 3)) || null;

  const kmOf = ({ value, unit }) =>
    value > 0 ? value * ((unit ?? distanceUnitOf(draft)) === 'mile' ? KM_PER_MILE : 1) : 0;
  const startKm = kmOf(optional(ungrouped(draft.startOdometer)));
  const drivenKm = kmOf(optional(draft.distance));
  const odometerKm = Math.round(kmOf(odometer) || (startKm && startKm + drivenKm)) || null;
  if (breaks(fields.odometerKm, odometerKm)) return refusal('badOdometer', draft.odometer);
  if (breaks(fields.quantity, quantity)) return refusal('badQuantity', draft.quantity);

  const rupees = paid ? paid * rupeesPerUnit : draft.kind === 'fuel' && quantity * fuelPrice;
  const distanceKm = drivenKm || (startKm && odometerKm - startKm);
  const isFree = draft.fuelType === 'electric' && quantity > 0 && !rupees && (amount.value ?? price.value) === 0;
  return { date, amountInr: (rupees && roundTo(rupees, 2)) || null, quantity, odometerKm, distanceKm, isFree };
}
