import fc from 'fast-check';

/** How many damaged files each importer gets. */
export const DAMAGE_RUNS = { numRuns: Number(process.env.DAMAGED_FILES ?? 500) };

const damage = fc.record({
  at: fc.nat(),
  cut: fc.constantFrom(0, 0, 1, 3, 40, 400),
  put: fc.oneof(
    fc.constantFrom(
      '',
      '"',
      ',',
      ';',
      '\n',
      '\0',
      '\ud800',
      '-',
      '1e99',
      '9'.repeat(30),
      'x'.repeat(3000),
      '\n##Service\n',
      '\n"## Log"\n',
      '\n#constructor\n',
      '__proto__',
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  ),
});

/** One of these texts, with pieces cut out and put in. */
export const damaged = (...texts) =>
  fc
    .tuple(fc.constantFrom(...texts), fc.array(damage, { minLength: 1, maxLength: 6 }))
    .map(([file, edits]) =>
      edits.reduce(
        (text, { at, cut, put }) => text.slice(0, at % file.length) + put + text.slice((at % file.length) + cut),
        file,
      ),
    );
