import { notFound } from '../../errors.js';

const FOREIGN_KEY_VIOLATION = 'P2003';

/** Waits for a write that names other rows. One that was deleted a moment ago is not found, like any other. */
export const linked = (write) =>
  write.catch((error) => {
    throw error.code === FOREIGN_KEY_VIOLATION ? notFound() : error;
  });
