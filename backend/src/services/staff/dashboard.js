import { addDays, indiaDay } from '@pahiya/core/dates';
import { Prisma } from '../../database.js';

// Staff see how many there are of these, and nothing of what is in them.
export const COUNTED_TABLES = { owners: 'User', vehicles: 'Vehicle', trips: 'Trip', posts: 'Post' };

/** A table's total, and how many of its rows were added on each of some days in India. */
async function growthOf(db, table, days) {
  const since = new Date(`${days[0]}T00:00+05:30`);
  const groups = await db.$queryRaw`
    SELECT CASE WHEN "createdAt" >= ${since} THEN to_char("createdAt" AT TIME ZONE 'Asia/Kolkata', 'YYYY-MM-DD') END AS "day",
      count(*)::int
    FROM ${Prisma.raw(`"${table}"`)} GROUP BY 1`;
  const counts = new Map(groups.map(({ day, count }) => [day, count]));
  return { total: groups.reduce((sum, { count }) => sum + count, 0), added: days.map((day) => counts.get(day) ?? 0) };
}

// As in the queue, reports about someone who is leaving do not count: nobody can see their content.
const openReports = (db) => db.$queryRaw`
  SELECT count(*)::int AS "open", min(r."createdAt") AS "oldestAt" FROM "Report" r JOIN "User" u ON u."id" = r."subjectId"
  WHERE r."status" = 'open' AND u."deletionRequestedAt" IS NULL`;

const priceAges = (db) => db.$queryRaw`
  SELECT count(*)::int, max("fetchedAt") AS "newestAt", min("fetchedAt") AS "oldestAt" FROM "FuelPrice"`;

const SET_UP = {
  sms: ({ sms }) => sms,
  lookup: ({ registration }) => registration,
  prices: ({ db }) => db.fuelPrice.findFirst(),
  priceFeed: ({ priceFeed }) => priceFeed,
  places: ({ db }) => db.place.findFirst(),
  mods: ({ db }) => db.mod.findFirst({ where: { active: true } }),
  grievanceContact: ({ settings }) => settings.GRIEVANCE_CONTACT,
};

export const SETUP_STEPS = Object.keys(SET_UP);

export async function dashboard(ctx, { days: length }) {
  const { db, clock } = ctx;
  const days = Array.from({ length }, (_, index) => addDays(indiaDay(clock.now()), index + 1 - length));
  const growth = {};
  for (const [name, table] of Object.entries(COUNTED_TABLES)) growth[name] = await growthOf(db, table, days);
  const notSetUp = [];
  for (const step of SETUP_STEPS) if (!(await SET_UP[step](ctx))) notSetUp.push(step);
  const [[reports], [prices]] = await Promise.all([openReports(db), priceAges(db)]);
  return { days, growth, reports, prices, notSetUp };
}
