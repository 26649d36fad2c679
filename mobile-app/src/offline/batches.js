import { MAX_OPS_PER_CHANGE, MAX_OPS_PER_REQUEST } from '@pahiya/core/records';

const CHANGE_CHARACTERS = 80_000;
const CHANGES_PER_REQUEST = 100;

const sizeOf = (value) => JSON.stringify(value).length;

export const countOps = (changes) => changes.reduce((count, { ops }) => count + ops.length, 0);

/** Packs groups of ops into as few changes as the limits allow. A group is never split. */
export function packChanges(groups) {
  const changes = [];
  let size = 0;
  for (const group of groups) {
    const groupSize = sizeOf(group);
    const last = changes.at(-1);
    if (last && last.length + group.length <= MAX_OPS_PER_CHANGE && size + groupSize <= CHANGE_CHARACTERS) {
      last.push(...group);
      size += groupSize;
    } else {
      changes.push([...group]);
      size = groupSize;
    }
  }
  return changes;
}

/** As many of the first changes as fit one request of so many `characters`, and at least one. */
export function firstBatch(changes, characters) {
  let ops = 0;
  let size = 0;
  const batch = changes.slice(0, CHANGES_PER_REQUEST);
  const over = batch.findIndex((change, index) => {
    ops += change.ops.length;
    size += sizeOf(change.ops);
    return index > 0 && (ops > MAX_OPS_PER_REQUEST || size > characters);
  });
  return over < 0 ? batch : batch.slice(0, over);
}
