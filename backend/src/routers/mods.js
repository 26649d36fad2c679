import { id, moment, rule, text } from '@pahiya/core/fields';
import { FUEL_TYPES } from '@pahiya/core/fuel';
import { MOD_CATEGORIES, MOD_SORTS } from '@pahiya/core/mods';
import { PHOTO_SIZES } from '@pahiya/core/photos';
import { VEHICLE_TYPES } from '@pahiya/core/vehicles';
import { z } from 'zod';
import { sendImage } from '../middleware/sendImage.js';
import { buildLogPaging } from '../services/community/showcase.js';
import { browseMods, modPaging } from '../services/mods/browse.js';
import { listModBuilds } from '../services/mods/builds.js';
import { openModImage } from '../services/mods/images.js';
import { findMod, forOwners, modSchema } from '../services/mods/present.js';
import { addToWishlist, listWishlist, removeFromWishlist } from '../services/mods/wishlist.js';
import { pageOf } from '../services/paging.js';
import { person, publicBuildEntry, publicVehicle } from './replies/community.js';

const build = publicBuildEntry
  .omit({ vehicleId: true, modId: true, part: true })
  .extend({ vehicle: publicVehicle.pick({ id: true, type: true, make: true, model: true }), owner: person });

const budget = z.preprocess((typed) => typed || undefined, z.coerce.number().min(0).optional()).optional();

const filters = z
  .object({
    category: z.enum(MOD_CATEGORIES).optional(),
    vehicleId: id.optional().describe('One of your vehicles. Or describe one by vehicleType, make and model'),
    vehicleType: z.enum(VEHICLE_TYPES).optional(),
    make: text(60).optional(),
    model: text(60).optional(),
    fuelType: z.enum(FUEL_TYPES).optional().describe('With electric, engine and exhaust parts come last'),
    budgetMin: budget,
    budgetMax: budget,
    q: text(80).default(''),
    sort: z.enum(MOD_SORTS).default('newest'),
    ...modPaging.query,
  })
  .refine(
    ({ vehicleType, make, model }) => vehicleType || !(make || model),
    rule('required', 'Is required with a make or model', ['vehicleType']),
  )
  .refine(({ budgetMin, budgetMax }) => !(budgetMin > budgetMax), rule('invalid', 'Is below budgetMin', ['budgetMax']));

export default [
  {
    method: 'get',
    path: '/mods',
    who: 'signedIn',
    summary: 'Listed mods that fit a vehicle and whose price range overlaps a budget, by category and search',
    query: filters,
    reply: pageOf(modSchema),
    handle: ({ ctx, user, query }) => browseMods(ctx, user, query),
  },
  {
    method: 'get',
    path: '/mods/:id',
    who: 'signedIn',
    summary: 'One mod. A retired one has no seller links',
    reply: modSchema,
    handle: async ({ ctx, params }) => forOwners(await findMod(ctx, params.id)),
  },
  {
    method: 'get',
    path: '/mods/:id/builds',
    who: 'signedIn',
    summary: 'The build entries that fitted a mod, on public vehicles, newest first',
    query: z.object(buildLogPaging.query),
    reply: pageOf(build),
    handle: ({ ctx, user, params, query }) => listModBuilds(ctx, user, params.id, query),
  },
  {
    method: 'get',
    path: '/mod-images/:id',
    who: 'anyone',
    summary: 'A catalogue image',
    query: z.object({ size: z.enum(PHOTO_SIZES).default('display') }),
    produces: 'image/jpeg',
    async handle({ ctx, params, query, res }) {
      const stream = await openModImage(ctx, params.id, query.size);
      await sendImage(res.set('Cache-Control', 'public, max-age=31536000, immutable'), stream);
    },
  },
  {
    method: 'get',
    path: '/wishlist',
    who: 'signedIn',
    summary: 'Your whole wishlist, newest first',
    reply: pageOf(z.object({ id, userId: id, modId: id, vehicleId: id.nullable(), createdAt: moment, mod: modSchema })),
    handle: ({ ctx, user }) => listWishlist(ctx, user),
  },
  {
    method: 'put',
    path: '/wishlist/:modId',
    who: 'signedIn',
    summary: 'Add a mod to your wishlist, once for each vehicle. Safe to repeat',
    body: z.object({ vehicleId: id.nullish() }),
    handle: ({ ctx, user, params, body }) => addToWishlist(ctx, user, params.modId, body),
  },
  {
    method: 'delete',
    path: '/wishlist/:modId',
    who: 'signedIn',
    summary: 'Take a mod off your wishlist, for one vehicle or else for all. Safe to repeat',
    query: z.object({ vehicleId: id.optional() }),
    handle: ({ ctx, user, params, query }) => removeFromWishlist(ctx, user, params.modId, query),
  },
];
