import { noteProblem } from './problems';

const FIRST_WAIT_MS = 4000;
const LONGEST_WAIT_MS = 300_000;

/**
 * Runs a task one at a time. `run()` during a run asks for one more; a failure is tried again for ever, with
 * backoff and jitter, until `stop()`. `run()` resolves, never rejects, once there is nothing left to do for now.
 * `name` is what the problem log calls the task.
 */
export function createRetrier(name, task) {
  let running = null;
  let isWanted = false;
  let isStopped = false;
  let failures = 0;
  let timer;

  async function drain() {
    while (isWanted && !isStopped) {
      isWanted = false;
      clearTimeout(timer);
      try {
        await task();
        failures = 0;
      } catch (error) {
        if (!isStopped) noteProblem(error, name);
        const wait = Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 3 ** failures);
        failures += 1;
        if (!isStopped) timer = setTimeout(run, wait * (0.75 + Math.random() / 2));
      }
    }
    running = null;
  }

  function run() {
    isWanted = true;
    running ??= Promise.resolve().then(drain);
    return running;
  }

  return {
    run,
    /** For a task that got somewhere before it failed: the next wait is the shortest again. */
    resetBackoff: () => void (failures = 0),
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
