import { acceptInvite, createInvite } from '../../../backend/src/services/sharing/invites.js';
import { DEMO_MEMBER } from '../index.js';

const COSTS = [
  { daysAgo: 0, category: 'parking', amountInr: 50, note: 'Market' },
  { daysAgo: 2, category: 'toll', amountInr: 120, note: 'Khed Shivapur toll' },
  { daysAgo: 4, category: 'other', amountInr: 650, note: 'Wiper blades' },
  { daysAgo: 20, category: 'parking', amountInr: 80 },
  { daysAgo: 48, category: 'washing', amountInr: 400 },
];

/** A second person drives the car. Her trip is older than its last fill, so the odometer stays as it is. */
export default async function shareCar(ctx, demo) {
  const vehicleId = demo.vehicles.car.id;
  const user = await demo.addUser(DEMO_MEMBER, { handle: 'demo_family', displayName: 'Meera' });
  await acceptInvite(ctx, { user }, (await createInvite(ctx, demo.owner, vehicleId)).code);

  const expenses = COSTS.map(({ daysAgo, ...fields }) => ({
    type: 'expense',
    id: demo.idOf(`sharing/expense/${daysAgo}`),
    set: { ...fields, vehicleId, date: demo.dayAgo(daysAgo), createdAt: demo.momentAgo(daysAgo, '17:00') },
  }));
  const at = demo.momentAgo(2, '12:00');
  const set = { vehicleId, title: 'Lunch at Bhor', distanceKm: 24, startedAt: at, endedAt: at };
  const trip = { type: 'trip', id: demo.idOf('sharing/trip'), set: { ...set, status: 'completed', isManual: true } };
  await demo.save([...expenses, trip], user);
}
