import { v5 as uuidV5 } from 'uuid';

const ID_NAMESPACE = '3f1d6c0a-8b52-4e7d-9a41-6c2e0b7f5d93';

/** The id of a record that is generated from another, so that two phones generate the same one. */
export const derivedId = (sourceId, purpose) => uuidV5(`${sourceId}/${purpose}`, ID_NAMESPACE);

/** The same, passing over any id that `isTaken`. */
export function unusedDerivedId(sourceId, purpose, isTaken) {
  const recordId = derivedId(sourceId, purpose);
  return isTaken(recordId) ? unusedDerivedId(recordId, purpose, isTaken) : recordId;
}

export const isDerivedId = (recordId) => recordId.split('-')[2].startsWith('5');
