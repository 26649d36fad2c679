export const MAX_AMOUNT_INR = 1_000_000;
export const MAX_VEHICLE_PRICE_INR = 200_000_000;

export const toPaise = (rupees) => Math.round(rupees * 100);

/** Adds rupees in whole paise, so that no total drifts. */
export const sumInr = (items, amountOf = (item) => item.amountInr) =>
  items.reduce((paise, item) => paise + toPaise(amountOf(item) ?? 0), 0) / 100;

export const roundTo = (value, decimals) =>
  Math.round(Number((value * 10 ** decimals).toPrecision(15))) / 10 ** decimals;

/** Indian digit grouping (12,34,567.5), the same whatever locale data the phone has. */
export function formatNumber(value, decimals = 0, { padded = false } = {}) {
  const size = roundTo(Math.abs(value), decimals);
  const [whole, fraction = ''] = size.toFixed(decimals).split('.');
  const shown = padded ? fraction : fraction.replace(/0+$/, '');
  return `${value < 0 && size ? '-' : ''}${whole.replace(/\B(?=(\d{2})*\d{3}$)/g, ',')}${shown && `.${shown}`}`;
}

/** ₹1,200 or ₹1,200.50: paise show only when there are some. */
export const formatInr = (rupees) =>
  `₹${formatNumber(rupees, toPaise(rupees) % 100 ? 2 : 0, { padded: true })}`.replace('₹-', '-₹');
