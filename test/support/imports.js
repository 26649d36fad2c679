import { readFileSync } from 'node:fs';

/** One of the made-up files in imports/, each of which has a trap that real owners' files have. */
export const importFile = (name) => readFileSync(new URL(`imports/${name}`, import.meta.url));
