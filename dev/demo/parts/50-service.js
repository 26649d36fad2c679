import { serviceOps } from '@pahiya/core/maintenance';
import { paperReminderOps, suggestedInterval } from '@pahiya/core/reminders';

// `reminds` lists the jobs whose next reminder counts from that visit.
const VISITS = {
  car: [
    {
      daysAgo: 168,
      jobs: ['generalService', 'oilChange'],
      reminds: ['generalService'],
      costInr: 6850,
      workshop: 'Sahyadri Motors, Baner',
      notes: '0W-20 oil, oil filter and air filter. Coolant topped up.',
    },
    { daysAgo: 104, jobs: ['tyreRotation'], reminds: ['tyreRotation'], costInr: 650, workshop: 'Deccan Tyre Point' },
    { daysAgo: 61, jobs: ['battery'], costInr: 4900, workshop: 'Om Batteries', notes: '35 Ah, 36-month warranty.' },
    { daysAgo: 19, jobs: ['brakePads'], costInr: 2350, workshop: 'Sahyadri Motors, Baner', notes: 'Front pair.' },
  ],
  bike: [
    {
      daysAgo: 128,
      jobs: ['oilChange'],
      reminds: ['oilChange'],
      costInr: 1450,
      workshop: 'Thump Garage, Kothrud',
      notes: '15W-50 oil and filter.',
    },
    { daysAgo: 40, jobs: ['chain'], costInr: 300, workshop: 'Thump Garage, Kothrud', notes: 'Chain cleaned and set.' },
  ],
  auto: [
    { daysAgo: 142, jobs: ['generalService', 'oilChange'], costInr: 1350, workshop: 'Shinde Auto Works' },
    { daysAgo: 84, jobs: ['generalService', 'oilChange', 'brakePads'], costInr: 1900, workshop: 'Shinde Auto Works' },
    {
      daysAgo: 26,
      jobs: ['generalService', 'oilChange'],
      reminds: ['generalService'],
      costInr: 1400,
      workshop: 'Shinde Auto Works',
    },
  ],
};

const DAYS_TO_EXPIRY = {
  car: { insurance: 214, puc: -3 },
  bike: { insurance: 96, puc: 158 },
  auto: { insurance: 131, fitness: 47, permit: 620, cngTest: 305 },
};

/** Services with their bills, and reminders: the car's PUC is overdue, the bike's oil is due, the rest are to come. */
export default async function addService(ctx, demo) {
  let made = 0;
  const maker = { today: demo.dayAgo(0), newId: () => demo.idOf(`service/${(made += 1)}`) };

  for (const [name, vehicle] of Object.entries(demo.vehicles)) {
    const visits = VISITS[name].flatMap(({ daysAgo, jobs, reminds = [], ...bill }) => {
      const date = demo.dayAgo(daysAgo);
      const set = { ...bill, vehicleId: vehicle.id, date, odometerKm: vehicle.odometerAgo(daysAgo) };
      const repeats = Object.fromEntries(reminds.map((job) => [job, suggestedInterval(job, vehicle, date)]));
      const ops = serviceOps({}, { set, jobs, repeats, logAsExpense: true }, maker);
      return ops.map((op) => ({ ...op, set: { ...op.set, createdAt: demo.momentAgo(daysAgo, '12:00') } }));
    });
    const expiries = Object.entries(DAYS_TO_EXPIRY[name]).map(([type, days]) => [type, demo.dayAgo(-days)]);
    await demo.save([...visits, ...paperReminderOps(vehicle, Object.fromEntries(expiries))]);
  }
}
