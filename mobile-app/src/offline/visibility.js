// What others see changes on the server, some time after the device has saved it. The app must not claim it sooner.
import { RECORD_TYPES } from '@pahiya/core/records';

const LONGEST_WAIT_MS = 3000;

/** 'public' or 'private' if ops show a stored record to other people or take it from them; otherwise null. */
export function visibilityAfter(tables, ops) {
  for (const { type, id, set } of ops) {
    const { publicFlag } = RECORD_TYPES[type];
    const record = publicFlag && tables[type]?.get(id);
    if (!record) continue;
    const isPublic = set ? (set[publicFlag] ?? record[publicFlag]) : false;
    if (isPublic !== record[publicFlag]) return isPublic ? 'public' : 'private';
  }
  return null;
}

/** Whether ops that were just saved reach the server within a moment. */
export async function reachesServer(account, ops) {
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    account.sync().then(() => resolve(clearTimeout(timer)));
  });
  const ids = new Set(ops.map(({ id }) => id));
  return !account.state.getState().changes.some((change) => change.ops.some(({ id }) => ids.has(id)));
}

/** The ids of uploaded photos that were made private here, of which the server has not heard. */
export const photosStillVisible = (tables, changes) =>
  new Set(
    changes
      .flatMap(({ ops }) => ops)
      .filter(({ type, set }) => type === 'photo' && set?.isShared === false)
      .map(({ id }) => tables.photo?.get(id))
      .filter((photo) => photo?.blobUrl && !photo.isShared)
      .map(({ id }) => id),
  );
