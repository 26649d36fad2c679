// The app handles a free charge as a fill whose `chargePlace` is 'free'. These store each under its own record type.

const FREE_CHARGE_FIELDS = [
  'vehicleId',
  'date',
  'odometerKm',
  'odometerAt',
  'quantity',
  'fullTank',
  'missedFill',
  'note',
];

const typeOf = ({ chargePlace }) => (chargePlace === 'free' ? 'freeCharge' : 'expense');
const freeChargeFields = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([name]) => FREE_CHARGE_FIELDS.includes(name)));

const writeOp = (type, id, fields) => ({ type, id, set: type === 'expense' ? fields : freeChargeFields(fields) });

/** The ops that add an expense or a free charge. */
export const expenseOps = (id, fields) => [writeOp(typeOf(fields), id, fields)];

/** The ops that edit one. A charge that turns from paid to free, or back, is made again under `spareId`. */
export function expenseEditOps(saved, changed, spareId) {
  const edited = { ...saved, ...changed };
  if (typeOf(edited) === typeOf(saved)) return [writeOp(typeOf(saved), saved.id, changed)];
  return [
    ...expenseOps(spareId, { category: 'fuel', ...freeChargeFields(saved), ...changed }),
    { type: typeOf(saved), id: saved.id, delete: true },
  ];
}
