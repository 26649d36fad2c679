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

/** One of these files, with some bytes changed, and at times cut short. */
export const damagedBytes = (...files) =>
  fc
    .record({
      file: fc.constantFrom(...files),
      edits: fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 }),
      lostShare: fc.constantFrom(0, 0, 0, 0, 0.01, 0.5),
    })
    .map(({ file, edits, lostShare }) => {
      const bytes = Buffer.from(file);
      for (const [place, value] of edits) bytes[place % bytes.length] = value;
      return bytes.subarray(0, bytes.length * (1 - lostShare));
    });
