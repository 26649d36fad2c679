import { moment, requiredText, text } from '@pahiya/core/fields';
import { PRICED_FUELS } from '@pahiya/core/prices';
import { z } from 'zod';
import { pageOf } from '../services/paging.js';
import { priceFeedStatus, runPriceFeedNow } from '../services/prices/feed.js';
import { listPlaces, placePaging, setPlacePrices } from '../services/prices/places.js';
import { reason } from '../services/staff/reason.js';
import { csvImportRoutes } from './staff/csvImportRoutes.js';

const fuelType = z.enum(Object.keys(PRICED_FUELS));
const place = { state: z.string(), city: z.string().describe("Empty for the state's own price") };
const price = z.object({ fuelType, pricePerUnit: z.number(), fetchedAt: moment });

const feedRun = z.object({
  triedAt: moment,
  succeededAt: moment.nullable(),
  priceCount: z.int(),
  failure: z.string().nullable(),
  rowErrors: z.array(z.string()),
});

export default [
  {
    method: 'get',
    path: '/staff/fuel-prices',
    who: 'staff',
    summary: 'Every place that has prices, by state and city',
    query: z.object({ q: text(80).optional(), ...placePaging.query }),
    reply: pageOf(z.object({ ...place, prices: z.array(price) })),
    handle: ({ ctx, query }) => listPlaces(ctx, query),
  },
  {
    method: 'patch',
    path: '/staff/fuel-prices',
    who: 'staff',
    summary: "Set a city's prices, or with no city a state's. A null price is removed",
    body: z.object({
      state: requiredText(80),
      city: text(80).default(''),
      prices: z.partialRecord(fuelType, z.number().nullable()),
      reason,
    }),
    handle: ({ ctx, user, body }) => setPlacePrices(ctx, user, body),
  },
  {
    method: 'get',
    path: '/staff/fuel-prices/feed',
    who: 'staff',
    summary: 'Whether a daily price feed is set up, and how it last went',
    reply: z.object({ isSetUp: z.boolean(), lastRun: feedRun.nullable() }),
    handle: ({ ctx }) => priceFeedStatus(ctx),
  },
  {
    method: 'post',
    path: '/staff/fuel-prices/feed',
    who: 'staff',
    summary: 'Read the price feed now',
    body: z.object({ reason }),
    reply: feedRun,
    handle: ({ ctx, user, body }) => runPriceFeedNow(ctx, user, body),
  },
  ...csvImportRoutes({
    path: '/staff/fuel-prices/import',
    what: 'fuel prices',
    row: price.extend({ ...place, isListed: z.boolean(), previous: z.number().nullable() }),
    kind: 'prices',
  }),
];
