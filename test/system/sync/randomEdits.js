import { addDays } from '@pahiya/core/dates';
import { derivedId, RECORD_TYPES } from '@pahiya/core/records';
import { edit, erase, make } from '../../support/ops.js';

/** The ops of one thing that an owner might do with what their device shows. */
export function randomEdit(device, { pick, below, chance }) {
  const any = (type) => pick(device.records(type));
  const target = (type) => any(type) && { type, id: any(type).id };
  const amount = () => (1 + below(500_000)) / 100;
  const date = addDays('2026-01-01', below(365));
  const words = () => `शब्द ${below(1e6)} `.repeat(1 + below(30)).trim();
  const vehicleId = any('vehicle')?.id;
  if (!vehicleId || chance(0.02)) return [make('vehicle', { odometerKm: below(50_000) })];
  // A garage that only grew would make a long run slow without testing anything more.
  if (device.records('vehicle').length > 5 && chance(0.05)) return [erase(target('vehicle'))];

  function service(id = make('maintenanceEvent').id) {
    const costInr = amount();
    const bill = make('expense', { vehicleId, date, amountInr: costInr, maintenanceId: id });
    return [
      { ...make('maintenanceEvent', { vehicleId, date, costInr }), id },
      { ...bill, id: derivedId(id, 'expense') },
    ];
  }
  const change = (type, set) => () => target(type) && [edit(target(type), set)];
  const open = device.records('reminder').find(({ doneAt }) => !doneAt);
  const doomed = target(pick(Object.keys(RECORD_TYPES).filter((type) => type !== 'vehicle' || chance(0.15))));

  const ops = pick([
    () => [
      make('expense', {
        vehicleId,
        date,
        amountInr: amount(),
        tripId: any('trip')?.id,
        receiptPhotoId: any('photo')?.id,
      }),
    ],
    () => Array.from({ length: chance(0.05) ? 100 : 2 }, () => make('expense', { vehicleId, date, note: words() })),
    () => [
      make('trip', {
        vehicleId,
        distanceKm: below(300),
        photoIds: device
          .records('photo')
          .slice(0, 2)
          .map(({ id }) => id),
      }),
    ],
    () => any('trip') && [make('savedPlace', { tripId: any('trip').id })],
    () => [chance(0.3) ? make('album', { vehicleId }) : make('photo', { albumId: any('album')?.id })],
    () => [make('reminder', { vehicleId })],
    () => service(),
    () => open && [edit({ ...open, type: 'reminder' }, { status: 'done' }), ...service(derivedId(open.id, 'service'))],
    change('expense', { amountInr: amount() }),
    change('expense', pick([{ note: words() }, { vehicleId }, { odometerKm: below(90_000) }])),
    change('maintenanceEvent', pick([{ costInr: amount(), date }, { costInr: null }, { notes: words() }])),
    change('vehicle', pick([{ variant: words().slice(0, 20) }, { isDefault: true }, { odometerKm: below(90_000) }])),
    () => doomed && [erase(doomed)],
    () => doomed && [erase(doomed)],
  ])();
  return ops ?? [make('expense', { vehicleId, date })];
}
