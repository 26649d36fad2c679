import { z } from 'zod';

const MAX_REPLY_BYTES = 1_000_000;

/** A setting whose value is JSON. */
export const jsonSetting = (schema) =>
  z
    .string()
    .transform((value, context) => {
      try {
        return JSON.parse(value);
      } catch {
        context.addIssue('must be valid JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);

/** The settings that describe one HTTP call, each name starting with `prefix`. */
export const requestSettings = (prefix) => ({
  [`${prefix}_URL`]: z.url({ protocol: /^https?$/ }).optional(),
  [`${prefix}_METHOD`]: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['GET', 'POST']))
    .default('POST'),
  [`${prefix}_ENCODING`]: z.enum(['json', 'form', 'query']).default('json'),
  [`${prefix}_HEADERS`]: jsonSetting(z.record(z.string(), z.string())).default({}),
  [`${prefix}_BODY`]: jsonSetting(
    z.record(z.string(), z.json()).refine((body) => !hasRoundedNumber(body), 'must have long ids in quotes'),
  ).default({}),
  [`${prefix}_TIMEOUT_MS`]: z.coerce.number().int().positive().default(8000),
});

const hasRoundedNumber = (value) =>
  value && typeof value === 'object'
    ? Object.values(value).some(hasRoundedNumber)
    : typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER;

function fill(template, values, encode = String) {
  if (typeof template === 'string') {
    return template.replace(/\{(\w+)\}/g, (whole, name) =>
      Object.hasOwn(values, name) ? encode(values[name]) : whole,
    );
  }
  if (Array.isArray(template)) return template.map((item) => fill(item, values));
  if (!template || typeof template !== 'object') return template;
  return Object.fromEntries(Object.entries(template).map(([name, value]) => [name, fill(value, values)]));
}

/** A provider's failure. Its `code` may be logged; what the provider said may not. */
export const providerFault = (code) => Object.assign(new Error(code), { name: 'ProviderFault', code });

/** A reply's text, refused once it passes `maxBytes`. */
export async function boundedText(response, maxBytes = MAX_REPLY_BYTES) {
  const chunks = [];
  let bytes = 0;
  for await (const chunk of response.body ?? []) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw providerFault('replyTooLarge');
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Makes the call once, with `{name}` placeholders filled before anything is encoded. Gives `{ status, ok, text }`. */
export async function sendTemplated(settings, prefix, values) {
  const setting = (name) => settings[`${prefix}_${name}`];
  const url = new URL(fill(setting('URL'), values, encodeURIComponent));
  const fields = fill(setting('BODY'), values);
  const headers = new Headers(fill(setting('HEADERS'), values));
  const encoding = setting('METHOD') === 'GET' ? 'query' : setting('ENCODING');

  let body;
  if (encoding === 'query') Object.entries(fields).forEach(([name, value]) => url.searchParams.set(name, value));
  if (encoding === 'form') body = new URLSearchParams(fields);
  if (encoding === 'json') body = new Blob([JSON.stringify(fields)], { type: 'application/json' });

  const signal = AbortSignal.timeout(setting('TIMEOUT_MS'));
  const response = await fetch(url, { method: setting('METHOD'), headers, body, signal, redirect: 'error' });
  return { status: response.status, ok: response.ok, text: await boundedText(response) };
}
