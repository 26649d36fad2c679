import { moment, text } from '@pahiya/core/fields';
import { FUEL_TYPES } from '@pahiya/core/fuel';
import { z } from 'zod';
import { pricesNear } from '../services/fuelPrices.js';
import { pageOf } from '../services/paging.js';

export default [
  {
    method: 'get',
    path: '/fuel-prices',
    who: 'signedIn',
    summary: "The price of each fuel in a city, or else its state's price, which has no city. Defaults to your own",
    query: z.object({ state: text(80).optional(), city: text(80).optional() }),
    reply: pageOf(
      z.object({
        state: z.string(),
        city: z.string().nullable(),
        fuelType: z.enum(FUEL_TYPES),
        pricePerUnit: z.number(),
        fetchedAt: moment,
        statePrice: z.object({ pricePerUnit: z.number(), fetchedAt: moment }).optional(),
      }),
    ),
    handle: ({ ctx, user, query }) => pricesNear(ctx, query.state || query.city ? query : user),
  },
];
