// Which of a file's entries a vehicle has already, exactly or nearly.
import { derivedId, recordsLinkedTo } from '../records/index.js';
import { indiaDay } from '../dates/index.js';
import { groupedBy, isNear } from './samples.js';

// A bank's message and its statement time one payment a little apart.
const SAME_PAYMENT_MINUTES = 20;
// Among more equals than this, searching for the one that fits would take the square of their number.
const MAX_SEARCHED = 50;

export const spendingKey = ({ date, category, amountInr }) => `${date}/${category}/${amountInr}`;

const IDENTITY = {
  expense: spendingKey,
  fixedPayment: spendingKey,
  maintenanceEvent: ({ date, type, costInr }) => `${date}/${costInr ?? type}`,
  freeCharge: ({ date, quantity }) => `${date}/${quantity}`,
  reading: ({ odometerAt, date = indiaDay(odometerAt), odometerKm }) => `${date}/${odometerKm}`,
  earning: ({ date, amountInr }) => `${date}/${amountInr}`,
};

/** Gives `take(entry, fits)`, which hands out each record once, to an entry with the same key. */
export function poolOf(records, keyOf) {
  const byKey = groupedBy(records, keyOf);
  return (entry, fits = () => true) => {
    const key = byKey.size > 0 && keyOf(entry);
    const alike = (key && byKey.get(key)) || [];
    const from = Math.max(0, alike.length - MAX_SEARCHED);
    const index = alike.slice(from).findIndex((record) => fits(record, entry));
    return index < 0 ? undefined : alike.splice(from + index, 1)[0];
  };
}

/** The note of a bank's payment ends with its time, which is all that tells a day's two equal tolls apart. */
function minuteOf({ note }) {
  const [, hours, minutes] = /(?:^|· )(\d\d):(\d\d)$/.exec(note ?? '') ?? [];
  return hours * 60 + Number(minutes);
}

const minutesApart = (record, entry) => Math.abs(minuteOf(record) - minuteOf(entry));
const couldBeSame = (record, entry) =>
  (record.odometerKm == null || entry.odometerKm == null || record.odometerKm === entry.odometerKm) &&
  !(minutesApart(record, entry) > SAME_PAYMENT_MINUTES);

// The surest matches take their records first.
const SAMENESS = [
  (record, entry) => record.odometerKm === entry.odometerKm && minutesApart(record, entry) <= SAME_PAYMENT_MINUTES,
  (record, entry) => record.odometerKm === entry.odometerKm && couldBeSame(record, entry),
  couldBeSame,
];

const kindOf = ({ category = 'service' }) => category;
const amountOf = ({ amountInr, costInr }) => amountInr ?? costInr;
const paymentOf = (one) => amountOf(one) && `${one.date}/${amountOf(one)}`;
const wordsOf = ({ note, notes }) => note ?? notes ?? '';

/**
 * The ways in which a record is an entry with one thing corrected, each as what they share and a further test.
 * The weaker ones hold only where the file has been imported before, between its first day and its last.
 */
function likenesses({ isSeenBefore, from, to }) {
  const isOfFile = ({ date }) => isSeenBefore && date >= from && date <= to;
  return [
    [(one) => one.odometerKm && `${kindOf(one)}/${one.odometerKm}/${one.date}`],
    [(one) => one.odometerKm && `${kindOf(one)}/${one.odometerKm}/${amountOf(one)}`],
    [(one) => one.quantity && `${one.quantity}/${one.date}`],
    [
      paymentOf,
      (record, entry) =>
        isOfFile(record) || kindOf(record) === kindOf(entry) || (wordsOf(entry) && wordsOf(record) === wordsOf(entry)),
    ],
    [
      (one) => `${one.date}/${kindOf(one)}/${wordsOf(one)}`,
      (record, entry) => isOfFile(record) || isNear(amountOf(record), amountOf(entry), 0.2),
    ],
    [(one) => `${kindOf(one)}/${amountOf(one)}/${wordsOf(one)}`, isOfFile],
  ];
}

/**
 * Gives each entry its `id`. An id comes from the entry and its place among its equals, so two phones make the same one,
 * and a row that was imported and then edited is still known. Spent ids are passed over.
 */
function identify(type, entries, { tables, vehicleId, usedIds }) {
  const places = new Map();
  const isLive = (id) => Boolean(tables[type]?.has(id));
  for (const entry of [
    ...entries.filter(({ isAnother }) => !isAnother),
    ...entries.filter(({ isAnother }) => isAnother),
  ]) {
    const name = `import/${type}/${IDENTITY[type](entry)}/${entry.odometerKm ?? (minuteOf(entry) || null)}`;
    do {
      places.set(name, (places.get(name) ?? 0) + 1);
      entry.id = derivedId(vehicleId, `${name}/${places.get(name)}`);
    } while (isLive(entry.id) ? entry.isAnother : usedIds.has(entry.id));
  }
}

/** The entries of one type that the vehicle lacks, and its records that stand for none of them. */
function unmatched(type, entries, { tables, vehicleId }) {
  const recordOf = ({ id }) => tables[type]?.get(id);
  // The rest may have been typed in, or have come from another file, with or without a reading.
  const known = new Set(entries.map(({ id }) => id));
  const spare = new Set(recordsLinkedTo(tables[type], 'vehicleId', vehicleId).filter(({ id }) => !known.has(id)));
  const pool = poolOf(spare, IDENTITY[type]);
  const take = (entry, fits) => !entry.isAnother && spare.delete(pool(entry, fits));
  // Of two equal rows the first may have been edited since. Its id then names the second, and it is another row now.
  const isEdited = (entry) => recordOf(entry) && IDENTITY[type](recordOf(entry)) !== IDENTITY[type](entry);
  const takeEdited = poolOf(entries.filter((entry) => isEdited(entry) && take(entry)).map(recordOf), IDENTITY[type]);
  const missing = SAMENESS.reduce(
    (rest, fits) => rest.filter((entry) => !take(entry, fits)),
    entries.filter((entry) => !recordOf(entry) && !takeEdited(entry)),
  );
  return { missing, spare: [...spare] };
}

/**
 * Compares a file's entries with one vehicle's records, and gives each entry its `id`. An entry that `isAnother` is new
 * on the owner's word, and one that `isExact` has no twin.
 * @param {Record<string, object[]>} entriesByType
 * @returns {Map<object, 'alreadyThere' | 'twin'>} Why each entry that is not new is not.
 */
export function matchEntries(entriesByType, context) {
  const reasons = new Map();
  const results = Object.entries(entriesByType).map(([type, entries]) => {
    identify(type, entries, context);
    const { missing, spare } = unmatched(type, entries, context);
    const isMissing = new Set(missing);
    entries.forEach((entry) => isMissing.has(entry) || reasons.set(entry, 'alreadyThere'));
    return { type, missing, spare };
  });

  const dates = Object.values(entriesByType)
    .flatMap((entries) => [entries[0]?.date, entries.at(-1)?.date].filter(Boolean))
    .sort();
  const file = { isSeenBefore: reasons.size > 0, from: dates[0], to: dates.at(-1) };
  // A service's bill is no twin of it, whether they are linked already or about to be.
  const takeBilled = poolOf(entriesByType.maintenanceEvent, paymentOf);
  const isBill = (record) => record.maintenanceId || (record.category === 'service' && takeBilled(record));
  for (const types of [['expense', 'fixedPayment', 'maintenanceEvent'], ['earning']]) {
    const own = results.filter(({ type }) => types.includes(type));
    const spare = new Set(own.flatMap((result) => result.spare).filter((record) => !isBill(record)));
    const missing = own.flatMap((result) => result.missing).filter(({ isExact }) => !isExact);
    for (const [keyOf, fits] of likenesses(file)) {
      const take = poolOf(spare, keyOf);
      missing.forEach((entry) => !reasons.has(entry) && spare.delete(take(entry, fits)) && reasons.set(entry, 'twin'));
    }
    // The owner may have given a bank's payment another kind.
    const take = poolOf(spare, paymentOf);
    const isSamePayment = (record, entry) =>
      minutesApart(record, entry) <= SAME_PAYMENT_MINUTES || (wordsOf(entry) && wordsOf(record) === wordsOf(entry));
    for (const entry of own.flatMap((result) => result.missing)) {
      if (entry.isExact && !entry.isAnother && take(entry, isSamePayment)) reasons.set(entry, 'alreadyThere');
    }
  }
  return reasons;
}
