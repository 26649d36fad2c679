import { unpackPoints } from '@pahiya/core/trips';

/** For a worker thread. Damaged points count as none. */
export const countPoints = (packed) => unpackPoints(packed)?.length ?? 0;
