import { createStore } from 'zustand/vanilla';

const MOST_PROBLEMS = 30;
const MOST_FRAMES = 8;
// These messages come from the JavaScript engine and name only code. Any other might quote what someone typed.
const ENGINE_MESSAGE =
  /^(Cannot (read|destructure) propert|(undefined|null) is not)|^\S+ is not (a function|iterable|defined)/;
const FRAME = /^\s*(?:at (?:async |new )?(?:([\w$.<>]+) .*?)?|([\w$.<>]*)@).*?([\w.-]+(?:\?\S*?)?:\d+:\d+)\)?$/;

/** The device could not read or write. */
export class StorageFailure extends Error {
  constructor(cause) {
    super(cause?.message);
    Object.assign(this, { name: 'StorageFailure', code: 'storage', cause });
  }
}

/** Marks whatever a storage or file operation throws as the device's failure, so that no other error is taken for one. */
export const orStorageFailure = (operation) =>
  operation.catch((cause) => {
    throw new StorageFailure(cause);
  });

/** For a `catch` whose caller has words of its own for any failure but a full disk. */
export function nullUnlessStorageFailure(error) {
  if (error instanceof StorageFailure) throw error;
  return null;
}

/** An error's true kind: the code that the API or the app gave it, or 'unexpected' for a fault in the app. */
export const kindOf = (error) =>
  typeof error?.code === 'string' && /^[a-z]/.test(error.code) ? error.code : 'unexpected';

/**
 * @typedef {object} Problem An error with nothing left in it that could identify a person or their records.
 * @property {string} at When it last happened.
 * @property {number} times
 * @property {string} place The screen or job that it happened in.
 * @property {string} summary
 * @property {string[]} frames
 */

/** The latest faults on this device as `{ problems }`, newest first. They leave it only if the owner sends them. */
export const problemLog = createStore(() => ({ problems: [] }));

function describe(error) {
  const { name = 'Error', message = '', stack = '' } = error instanceof Error ? error : {};
  const frames = stack
    .replace(message, '')
    .split('\n')
    .map((line) => FRAME.exec(line))
    .filter(Boolean)
    .map(
      ([, v8Name, otherName, place]) =>
        `${v8Name || otherName || '?'} ${place.replace(/\?[^:]*|[\da-f]{25}(?=\.js)/g, '')}`,
    );
  return {
    summary: ENGINE_MESSAGE.test(message)
      ? `${name}: ${message.replace(/[^\s']*[\d@][^\s']*/g, '#').slice(0, 160)}`
      : name,
    frames: frames.slice(0, MOST_FRAMES),
  };
}

/** Logs an error, unless it is an expected one such as having no signal. Gives its kind. */
export function noteProblem(error, place) {
  const kind = kindOf(error);
  if (kind !== 'unexpected' && kind !== 'storage') return kind;
  const problem = { ...describe(error), place, at: new Date().toISOString() };
  const isSame = (other) =>
    other.place === place && other.summary === problem.summary && other.frames[0] === problem.frames[0];
  problemLog.setState(({ problems }) => {
    const times = (problems.find(isSame)?.times ?? 0) + 1;
    return { problems: [{ ...problem, times }, ...problems.filter((other) => !isSame(other))].slice(0, MOST_PROBLEMS) };
  });
  return kind;
}

const isProblem = ({ at, place, summary, frames }) =>
  Date.parse(at) > 0 && [place, summary, ...frames.slice()].every((text) => typeof text === 'string');

/** Adds the problems of earlier launches to the log, and stores it at each change. Gives a function that stops this. */
export async function persistProblemLog(storage) {
  const earlier = (await storage.read('problems', (problems) => problems.every(isProblem)).catch(() => null)) ?? [];
  const stop = problemLog.subscribe(({ problems }) => storage.write('problems', problems).catch(() => {}));
  const { problems } = problemLog.getState();
  const unseen = earlier.filter(({ at }) => !problems.some((problem) => problem.at === at));
  if (problems.length || unseen.length)
    problemLog.setState({ problems: [...problems, ...unseen].slice(0, MOST_PROBLEMS) });
  return stop;
}
