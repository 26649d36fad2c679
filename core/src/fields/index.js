// The building blocks of every schema, for forms and the API alike.
import { z } from 'zod';
import { isDay } from '../dates/index.js';
import { formatInr, MAX_AMOUNT_INR, MAX_VEHICLE_PRICE_INR, toPaise } from '../money/index.js';

// PostgreSQL stores neither control characters nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff\u0000-\u0008\u000b\u000c\u000e-\u001f]/g;

/** A refinement's options: `problem` is the key that the app translates, `message` is what the API says. */
export const rule = (problem, message, path) => ({ error: message, params: { problem }, ...(path && { path }) });

// Text that is this far over its limit is refused as it is, since tidying megabytes of it would hold up the server.
const HOPELESS_EXCESS = 100_000;

export const text = (max) =>
  z
    .string()
    .overwrite((value) => (value.length > max + HOPELESS_EXCESS ? value : value.replace(UNSTORABLE, '$1').trim()))
    .max(max);

export const requiredText = (max) => text(max).min(1);

/** A string that one of the readers in `input` tidies or refuses. */
export const typed = (read, message) =>
  z
    .string()
    .max(300, { abort: true })
    .superRefine((value, context) => {
      const { problem } = read(value);
      if (problem) context.addIssue({ code: 'custom', message, params: { problem } });
    })
    .overwrite((value) => read(value).value ?? value);

export const id = z.guid().toLowerCase();

export const day = z.string().refine(isDay, rule('day', 'Must be a calendar day such as 2027-01-07'));

const isMoment = (value) => isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value));

/** An ISO time, kept in UTC with milliseconds so that two of them compare as strings. */
export const moment = z.iso
  .datetime({ offset: true })
  .refine(isMoment, rule('day', 'Must be a time between the years 1900 and 2199'))
  .overwrite((value) => (isMoment(value) ? new Date(value).toISOString() : value));

const rupees = (max, tooBig) =>
  z
    .number()
    .refine((value) => value >= 0.005, rule('amountTooSmall', 'Must be more than ₹0'))
    .refine((value) => value <= max, rule(tooBig, `Must be at most ${formatInr(max)}`))
    .refine((value) => Math.abs(value * 100 - toPaise(value)) < 1e-4, rule('paise', 'Must have at most two decimals'))
    .overwrite((value) => toPaise(value) / 100);

export const amount = rupees(MAX_AMOUNT_INR, 'amountTooBig');
export const vehiclePrice = rupees(MAX_VEHICLE_PRICE_INR, 'priceTooBig');

export const odometerKm = z.int().min(0).max(9_999_999);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** The first message for each field that a schema refused. */
export function fieldMessages(issues) {
  const pairs = issues.flatMap((issue) =>
    (issue.keys ?? [undefined]).map((key) => [
      [...issue.path, key].filter((part) => part !== undefined).join('.'),
      key === undefined ? issue.message : 'Not a known field',
    ]),
  );
  return Object.fromEntries(pairs.slice(0, 50).reverse());
}
