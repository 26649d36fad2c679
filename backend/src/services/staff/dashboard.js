import { addDays, indiaDay } from '@pahiya/core/dates';
import { runSql } from '../../database.js';
import { paidCallsToday } from '../ceilings.js';
import { hasCommunityForEachType } from '../community/starterCommunities.js';
import { restoreListLostAt } from '../restore/restoreList.js';
import { sql } from '../sql.js';
import { COUNTED_TABLES, growthOf } from './growth.js';

// As in the queue, reports about someone who is leaving do not count: nobody can see their content.
const openReports = (db) =>
  runSql(
    db,
    sql`
  SELECT count(*)::int AS "open", min(r."createdAt") AS "oldestAt" FROM "Report" r JOIN "User" u ON u."id" = r."subjectId"
  WHERE r."status" = 'open' AND u."deletionRequestedAt" IS NULL`,
  );

const priceAges = (db) =>
  runSql(
    db,
    sql`
  SELECT count(*)::int, max("fetchedAt") AS "newestAt", min("fetchedAt") AS "oldestAt" FROM "FuelPrice"`,
  );

const SET_UP = {
  communities: hasCommunityForEachType,
  sms: ({ sms }) => sms,
  smsNotice: ({ sms }) => !sms || sms.sendNotice,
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
  for (const [name, table] of Object.entries(COUNTED_TABLES)) growth[name] = await growthOf(ctx, table, days);
  const notSetUp = [];
  for (const step of SETUP_STEPS) if (!(await SET_UP[step](ctx))) notSetUp.push(step);
  const [[reports], [prices]] = await Promise.all([openReports(db), priceAges(db)]);
  return {
    days,
    growth,
    reports,
    prices,
    notSetUp,
    paidCalls: await paidCallsToday(ctx),
    restoreListLostAt: await restoreListLostAt(ctx),
  };
}
