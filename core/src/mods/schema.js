import { z } from 'zod';
import { findModel } from '../catalogue/index.js';
import { amount, id, requiredText, rule, text } from '../fields/index.js';
import { VEHICLE_TYPES } from '../vehicles/index.js';
import { MOD_CATEGORIES } from './categories.js';
import { tidyFits } from './fit.js';
import { sellerHost } from './sellers.js';

export const MOD_SORTS = ['newest', 'priceLow', 'priceHigh'];
export const MAX_MOD_IMAGES = 8;

// Past these, a price is far likelier to be a slip of the decimal point than a real one.
const LEAST_PRICE_INR = 20;
const WIDEST_RANGE = 50;

const isPrice = (value) => value >= LEAST_PRICE_INR;
const price = amount.refine(isPrice, rule('modPrice', `Must be ₹${LEAST_PRICE_INR} or more`));
const oneLine = (value) => value.replace(/\s+/g, ' ');
const vehicleWord = text(60).overwrite(oneLine).nullish();

const fit = z
  .object({ vehicleType: z.enum(VEHICLE_TYPES), make: vehicleWord, model: vehicleWord })
  .refine(
    ({ vehicleType, make, model }) => (findModel(make, model ?? '')?.type ?? vehicleType) === vehicleType,
    rule('modelType', 'This model is another type of vehicle', ['model']),
  );

const sellerUrl = text(1000)
  .overwrite((url) => url.replace(/^https/i, 'https'))
  .refine(sellerHost, rule('sellerUrl', 'Must be a whole link that starts with https://'));

const sellerLink = z.object({ seller: requiredText(60).overwrite(oneLine), url: sellerUrl });
const name = requiredText(100).overwrite(oneLine);
const category = z.enum(MOD_CATEGORIES);
const fits = z.array(fit).min(1).max(100).overwrite(tidyFits);

/** A part as an owner suggests it. One from a local shop has no link. */
export const modSuggestionFields = {
  name,
  category,
  description: text(1000).nullish(),
  priceInr: price,
  fits,
  url: sellerUrl.nullish(),
  buildEntryId: id.nullish(),
};

/** A mod as staff write it, in the console's form or in a file. */
export const modFieldsSchema = z
  .object({
    name,
    category,
    description: text(1000).default(''),
    priceMinInr: price,
    priceMaxInr: price,
    fits,
    sellerLinks: z.array(sellerLink).max(10).default([]),
    rtoCaution: z.boolean().nullish().describe('Whether the RTO caution shows. Null leaves it to the name'),
    needsEngine: z
      .boolean()
      .nullish()
      .describe('Whether it is of no use to an electric vehicle. Null leaves it to the name'),
  })
  .refine(
    ({ priceMinInr, priceMaxInr }) => priceMaxInr >= priceMinInr,
    rule('invalid', 'Must not be below the lowest price', ['priceMaxInr']),
  )
  .refine(
    ({ priceMinInr, priceMaxInr }) => !isPrice(priceMinInr) || priceMaxInr <= priceMinInr * WIDEST_RANGE,
    rule('invalid', `Must be at most ${WIDEST_RANGE} times the lowest price`, ['priceMaxInr']),
  );

function plainMessage({ code, origin, maximum, input }) {
  if (code === 'too_big') return `Must have at most ${maximum} ${origin === 'array' ? 'entries' : 'characters'}`;
  return code === 'too_small' || !input ? 'Must not be empty' : undefined;
}

/** zod's `safeParse`, with its own messages put into words that staff can act on. */
export const checkMod = (fields) => modFieldsSchema.safeParse(fields, { error: plainMessage });
