import { randomUUID } from 'node:crypto';

const nested = (depth) => (depth ? { a: [nested(depth - 1)] } : 0);

const ODD_TEXTS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud83d',
  '%',
  '\\',
  "'; --",
  '=1+1',
  '<img src=x onerror=1>',
  '१२३',
  '🛺',
  '__proto__',
  'constructor',
  'x'.repeat(5000),
];
const ODD_DATES = [
  '2027-02-30',
  '0000-00-00',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-12:00',
  '2027-01-07T25:00:00Z',
];
const ODD_NUMBERS = [0, -1, 0.001, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, 5e-324, '1', 'NaN', 'Infinity'];
const ODD_SHAPES = [
  null,
  true,
  false,
  [],
  {},
  [null],
  [[]],
  { toString: 1 },
  { not: '' },
  { length: 1e9 },
  nested(40),
  Array(600).fill('a'),
];
const ODD_VALUES = [...ODD_TEXTS, ...ODD_DATES, ...ODD_NUMBERS, ...ODD_SHAPES];
const ODD_BODIES = [
  '',
  '{',
  '{"a":1e999}',
  '{"__proto__":{"x":1}}',
  'null',
  '[]',
  '"text"',
  '['.repeat(100_000),
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
];
const TOO_LARGE = JSON.stringify({ text: 'x'.repeat(2_200_000) });

const GOOD_TEXTS = [
  [/date$|Until$/i, ['2027-01-07']],
  [/^email$/, ['someone@pahiya.example']],
  [/^phone$/, ['9876543210']],
  [/^code$/, ['123456']],
  [/^plate$/, ['MH12AB1234']],
  [/^state$/, ['Goa']],
  [/^url$/, ['https://seller.example/part']],
  [/^type$/, ['vehicle', 'expense', 'trip', 'reminder', 'maintenanceEvent', 'photo']],
];

/** Requests made from the OpenAPI document: nearly valid, with a few values or the whole body replaced by odd ones. */
export function requestMaker({ pick, below, chance }, idsFor) {
  let liveCode;

  function valueFor(schema, name, oddness) {
    if (chance(oddness)) return pick(ODD_VALUES);
    const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf;
    if (choices) return valueFor(pick(choices), name, 0);
    if (schema.enum || 'const' in schema) return pick(schema.enum ?? [schema.const]);
    const [least, most] = [schema.minimum ?? schema.exclusiveMinimum ?? 1, schema.maximum ?? 1000];
    const number = () => pick([least, most, least + 1, least + 1, Math.floor((least + most) / 2)]);
    const makers = {
      null: () => null,
      boolean: () => chance(0.5),
      integer: number,
      number,
      array: () =>
        Array.from({ length: (schema.minItems ?? 0) + below(2) }, () => valueFor(schema.items ?? {}, name, oddness)),
      object: () =>
        Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(([key]) => chance(schema.required?.includes(key) ? 0.98 : 0.5))
            .map(([key, property]) => [key, valueFor(property, key, oddness)]),
        ),
      string() {
        if (name === 'code' && liveCode) return liveCode;
        if (/^[gu]uid$/.test(schema.format) || /Ids?$/.test(name))
          return chance(0.1) ? randomUUID() : pick(idsFor(name));
        if (schema.format === 'date-time') return new Date(1_790_000_000_000 + below(2e9) * 10).toISOString();
        return pick(
          GOOD_TEXTS.find(([pattern]) => pattern.test(name))?.[1] ?? [
            `words_${below(1e6)}`,
            'क'.repeat(Math.min(schema.maxLength ?? 9, 4000)),
          ],
        );
      },
    };
    return (makers[pick([schema.type].flat())] ?? (() => pick(ODD_VALUES)))();
  }

  const inAddress = (value) =>
    encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 600).toWellFormed());
  const oddCursor = () =>
    Buffer.from(
      JSON.stringify(Object.fromEntries(['id', 'createdAt', 'date', 'name'].map((key) => [key, pick(ODD_VALUES)]))),
    ).toString('base64url');

  function bodyFor(content, sample, oddness) {
    const [[type, { schema }]] = Object.entries(content);
    if (chance(0.004)) return { type, body: TOO_LARGE };
    if (chance(0.06))
      return { type: pick([type, 'text/plain', 'application/json; charset=utf-7']), body: pick(ODD_BODIES) };
    if (type !== 'application/json') {
      return { type: `${type}; boundary=x`, body: Buffer.from(Array.from({ length: below(200) }, () => below(256))) };
    }
    const value = valueFor(schema, '', oddness);
    return {
      type,
      value,
      body: JSON.stringify(sample && value?.constructor === Object ? { ...sample, ...value } : value),
    };
  }

  return function requestFor({ method, path, parameters = [], requestBody, sample, code }) {
    liveCode = code;
    const oddness = pick([0.03, 0.15, 0.4]);
    const query = parameters
      .filter((one) => one.in === 'query' && chance(one.required ? 0.98 : 0.4))
      .map(
        ({ name, schema }) => `${name}=${inAddress(name === 'cursor' ? oddCursor() : valueFor(schema, name, oddness))}`,
      );
    const filled = path.replace(/([\w-]+)\/\{(\w+)\}/g, (whole, noun, name) => {
      const { schema } = parameters.find((one) => one.name === name);
      return `${noun}/${chance(0.01) ? '%E0%A4' : inAddress(valueFor(schema, name === 'id' ? noun : name, 0.08))}`;
    });
    const repeated = chance(0.05) ? query.slice(0, 1) : [];
    return {
      method,
      address: `${filled}?${[...query, ...repeated].join('&')}`,
      ...(requestBody && bodyFor(requestBody.content, sample, oddness)),
    };
  };
}
