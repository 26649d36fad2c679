import { addDays } from '@pahiya/core/dates';
import { derivedId, isOwnedBy, mayApply } from '@pahiya/core/records';
import { edit, erase, make } from '../../support/ops.js';

const DELETABLE =
  'expense expense maintenanceEvent buildEntry reminder trip savedPlace tripBill tour photo album reading paper paperCopy licence earning fixedPayment repeatingCost paymentChange ownership'.split(
    ' ',
  );

/** What is planted in all that an account keeps private. */
export const secretOf = (account) => `निजी-${account.id.slice(0, 8)}`;

function anyEdit(device, { pick, below, chance }, unique) {
  // Mostly one of a few records, the same on every phone, so that the phones get in each other's way.
  function any(type, isFit = () => true) {
    const records = device.records(type).filter(isFit);
    const favourites = records.filter(({ id }) => id < '2');
    const record = pick(favourites.length && chance(0.7) ? favourites : records);
    return record && { ...record, type };
  }
  const amount = () => unique() / 100;
  const words = () => `शब्द ${unique()}`;
  const secret = () => `${secretOf(device.account)} ${unique()}`;
  const date = addDays('2026-01-01', below(365));
  const isOwn = (record) => isOwnedBy(record, device.account.id);
  const vehicleId = any('vehicle', ({ soldOn }) => !soldOn || chance(0.1))?.id;
  if (!vehicleId || chance(0.015)) return [make('vehicle', { odometerKm: unique(), variant: words() })];
  // A garage that only grew would make a long run slow without testing anything more.
  const garage = device.records('vehicle').filter((vehicle) => isOwn(vehicle) && !vehicle.soldOn);
  const isCrowded = garage.length > 4 || device.records('expense').filter(isOwn).length > 150;
  if (chance(isCrowded ? 0.05 : 0.003)) return [erase(any('vehicle'))];
  if (chance(0.002)) return [edit(any('vehicle'), { soldOn: date })];
  const past = chance(0.015) && any('vehicle', ({ soldOn }) => soldOn);
  if (past) return [chance(0.8) ? erase(past) : edit(past, { soldOn: null })];
  const clutter = ['photo', 'album', 'tour', 'licence'].find((type) => device.records(type).length > 40);
  if (clutter && chance(0.2)) return [erase(any(clutter))];

  const on = (type, opsFor, isFit) => () => {
    const record = any(type, isFit);
    return record && opsFor(record);
  };
  const change = (type, ...choices) => on(type, (record) => [edit(record, pick(choices)())]);
  const billOf = (source, link, amountInr) => ({
    ...make('expense', { vehicleId: source.vehicleId, date: source.date, amountInr, [link]: source.id }),
    id: derivedId(source.id, 'expense'),
  });

  // Every phone generates the same service and next reminder, each with its own day as the date's default.
  function markDone(reminder) {
    const typed = pick([{}, { workshop: words() }, { costInr: amount(), workshop: words(), odometerKm: unique() }]);
    const id = derivedId(reminder.id, 'service');
    const service = { ...make('maintenanceEvent', { vehicleId: reminder.vehicleId, date, ...typed }), id };
    const next = make('reminder', { vehicleId: reminder.vehicleId, maintenanceId: id, dueDate: addDays(date, 180) });
    const bills = typed.costInr ? [billOf({ id, ...service.set }, 'maintenanceId', typed.costInr)] : [];
    const made = [service, ...bills, { ...next, id: derivedId(reminder.id, 'next') }];
    if (made.some((op) => device.state().tables[op.type]?.has(op.id))) return undefined;
    return [...made.map((op) => ({ ...op, suggested: ['date', 'dueDate'] })), edit(reminder, { status: 'done' })];
  }

  function logCost(entry) {
    const costInr = amount();
    return [edit(entry, { costInr }), ...(entry.expenseId ? [] : [billOf(entry, 'buildEntryId', costInr)])];
  }

  function addPhoto(record) {
    const photo = make('photo');
    return [photo, edit(record, { photoIds: [...record.photoIds, photo.id] })];
  }

  const ops = pick([
    () => [make('expense', { vehicleId, date, amountInr: amount(), tripId: any('trip')?.id })],
    () => Array.from({ length: chance(0.02) ? 100 : 2 }, () => make('expense', { vehicleId, date, note: words() })),
    () => [make('trip', { vehicleId, distanceKm: below(300), title: secret(), route: secret() })],
    pick([
      () => [make('earning', { vehicleId, date, amountInr: amount(), note: secret() })],
      () => [make(pick(['fixedPayment', 'repeatingCost']), { vehicleId, amountInr: amount(), note: secret() })],
      on('repeatingCost', ({ id }) => [
        make('paymentChange', { repeatingCostId: id, date, kind: 'once', amountInr: amount() }),
      ]),
      () => [make('ownership', { vehicleId, purchaseInr: unique() })],
      change(pick(['earning', 'repeatingCost', 'fixedPayment']), () => ({ amountInr: amount() })),
    ]),
    change(
      'trip',
      () => ({ notes: secret() }),
      () => ({ vehicleId }),
    ),
    on('trip', ({ id }) => [make('savedPlace', { tripId: id, note: secret() })]),
    () => [chance(0.3) ? make('album', { vehicleId, name: secret() }) : make('photo', { albumId: any('album')?.id })],
    on('trip', ({ id }) => [make('tripBill', { tripId: id, amountInr: amount(), note: secret() })]),
    on('trip', (trip) => {
      const tour = make('tour', { title: secret() });
      return [tour, edit(trip, { tourId: tour.id })];
    }),
    () => [make('reminder', { vehicleId })],
    () => [make('buildEntry', { vehicleId, date, title: words() })],
    () => [chance(0.2) ? make('licence', { number: words() }) : make('paper', { vehicleId, number: words() })],
    on('paper', (paper) => [make('paperCopy', { vehicleId: paper.vehicleId, paperId: paper.id })]),
    change(
      pick(['paper', 'licence']),
      () => ({ number: words() }),
      () => ({ issuer: words() }),
    ),
    on('reminder', markDone, ({ doneAt }) => !doneAt),
    on('buildEntry', logCost),
    on('buildEntry', addPhoto, ({ photoIds }) => photoIds.length < 3),
    on(
      'buildEntry',
      (entry) => [edit(entry, { photoIds: entry.photoIds.slice(1) })],
      ({ photoIds }) => photoIds.length,
    ),
    on('photo', (photo) => [edit(photo, { isShared: !photo.isShared })]),
    change('expense', () => ({ amountInr: amount() })),
    change(
      'expense',
      () => ({ note: words() }),
      () => ({ vehicleId }),
      () => ({ odometerKm: unique() }),
    ),
    change(
      'maintenanceEvent',
      () => ({ costInr: amount(), date }),
      () => ({ costInr: null }),
      () => ({ notes: words() }),
    ),
    change(
      'vehicle',
      () => ({ variant: words(), odometerKm: unique() }),
      () => ({ isDefault: true }),
    ),
    change('vehicle', () => ({ odometerKm: unique() })),
    on(pick(DELETABLE), (record) => [erase(record)]),
    on(pick(DELETABLE), (record) => [erase(record)]),
  ])();
  return ops ?? [make('expense', { vehicleId, date, amountInr: amount() })];
}

/** Gives the ops of one thing that a person might do with what their device shows. Now and then it is not theirs to do. */
export function createEditor(dice) {
  // No two typed values are alike, so that each can be looked for afterwards.
  let lastNumber = 100;
  return function randomEdit(device) {
    const ops = anyEdit(device, dice, () => (lastNumber += 1));
    const isAllowed = (op) => mayApply(op, device.state().tables[op.type]?.get(op.id), device.account.id);
    return ops.every(isAllowed) || dice.chance(0.15) ? ops : randomEdit(device);
  };
}
