// Between the expense form's values and the fields of an expense.
import { fillsIn, fuelOf, lastFillOf, priceFill, pricingOf, usualChargeKind } from '@pahiya/core/expenses';
import { RECORD_TYPES } from '@pahiya/core/records';

/** In the order in which they give way, when the owner types one while the other two hold saved values. */
export const FILL_FIGURES = ['pricePerUnit', 'quantity', 'amountInr'];

const PLAIN = ['vehicleId', 'category', 'date', 'odometerKm', 'note', 'receiptPhotoId'];
const NOT_A_FILL = {
  fuelType: null,
  chargePlace: null,
  quantity: null,
  pricePerUnit: null,
  fullTank: false,
  missedFill: false,
};

export const isFreeCharge = ({ category, chargePlace }) => category === 'fuel' && chargePlace === 'free';

/** How a vehicle usually takes a fuel: whether its tank is filled, and where it is charged. */
export function habitsOf(tables, vehicle, fuel) {
  const fills = fillsIn(tables, vehicle.id);
  return {
    fullTank: Boolean(lastFillOf(vehicle, fills, fuel)?.fullTank),
    chargePlace: fuel === 'electric' ? usualChargeKind(fills) : null,
  };
}

/** What a route's params give a new expense to start from. In a link they are text, and any that is not valid is left out. */
export function startFrom({ amountInr, date, note, category }) {
  const given = Object.entries({ amountInr: Number(amountInr), date, note, category });
  const checked = given.map(([name, value]) => [name, RECORD_TYPES.expense.fields[name].safeParse(value).data]);
  return Object.fromEntries(checked.filter(([, value]) => value));
}

/** The form's values for an expense, which need not be saved or whole yet. */
export const valuesOf = (expense, vehicle) => ({
  ...Object.fromEntries(PLAIN.map((name) => [name, expense[name]])),
  ...pricingOf(expense),
  amountInr: expense.amountInr || null,
  fuelType: fuelOf(expense, vehicle),
  chargePlace: expense.chargePlace ?? null,
  fullTank: Boolean(expense.fullTank),
  missedFill: Boolean(expense.missedFill),
});

/** A fill's `amountInr`, `quantity`, `pricePerUnit` and `rate`, from whichever of them the form's values hold. */
export function figuresOf(values, localPrice) {
  if (isFreeCharge(values)) return { amountInr: 0, quantity: values.quantity, pricePerUnit: null, rate: null };
  return { amountInr: values.amountInr, ...priceFill(values, localPrice) };
}

/** The fields that follow from a fill's `figures`, or with none, from its being some other expense. */
export function fieldsFrom(values, figures) {
  if (!figures) return NOT_A_FILL;
  const { amountInr, quantity, pricePerUnit } = figures;
  return { fuelType: values.fuelType, amountInr, quantity, pricePerUnit };
}
