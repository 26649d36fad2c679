// What both ends of POST /sync must agree on, beside the records themselves.
export * from './unknownValues.js';

export const RELEASE = /^\d+\.\d+\.\d+/;

const partsOf = (release) => RELEASE.exec(release)[0].split('.').map(Number);

/** Whether one release, such as 1.9.0, came before another, such as 1.10.0. */
export function isOlderRelease(release, other) {
  const otherParts = partsOf(other);
  return (
    partsOf(release)
      .map((part, index) => part - otherParts[index])
      .find(Boolean) < 0
  );
}

/** Keeps a checksum's sum exact for two million records. */
export const CHECKSUM_MODULUS = 2 ** 32;

/**
 * The checksum of one type's records: how many there are, and the sum of when each was last written. A record that is
 * missing, extra or out of date changes it.
 * @param {Iterable<{ updatedAt: string }>} records
 */
export function checksumOf(records) {
  let count = 0;
  let sum = 0;
  for (const { updatedAt } of records) {
    count += 1;
    sum += Date.parse(updatedAt) % CHECKSUM_MODULUS;
  }
  return `${count}:${sum}`;
}
