import { groupedBy } from './samples.js';

// Beyond this many equal payments in a day, they are a fleet's and no slip.
const MAX_ALIKE = 20;

const agree = (one, other, field) => !one[field] || !other[field] || one[field] === other[field];

/** Two equal tolls, or two fills of ₹300, are common in a day. It takes more than that to make two rows one. */
function isRepeat(one, other) {
  if (one.reference && other.reference)
    return one.reference === other.reference && one.label === other.label && agree(one, other, 'time');
  if (!['time', 'odometerKm', 'quantity', 'fuelType'].every((field) => agree(one, other, field))) return false;
  if (one.isStatement) return Boolean(one.time && other.time);
  if (one.kind === 'fuel') return Boolean(one.odometerKm || other.odometerKm || one.amountInr % 10);
  return (
    ['service', 'insurance', 'reading', 'purchase'].includes(one.kind) &&
    one.label === other.label &&
    one.note === other.note
  );
}

/** Unticks, in place, each row that a file seems to have twice. The one that says more stays. */
export function untickRepeats(rows) {
  const detail = ({ odometerKm, quantity }) => Number(Boolean(odometerKm)) + Number(Boolean(quantity));
  const ticked = rows.filter(({ reason }) => !reason);
  for (const alike of groupedBy(
    ticked,
    (row) => `${row.vehicle}/${row.plate}/${row.date}/${row.kind}/${row.amountInr}`,
  ).values()) {
    if (alike.length === 1 || alike.length > MAX_ALIKE) continue;
    alike.sort((a, b) => detail(b) - detail(a));
    alike.forEach((row, index) => {
      if (alike.slice(0, index).some((earlier) => !earlier.reason && isRepeat(earlier, row))) row.reason = 'repeated';
    });
  }
}
