const LONGEST_WAIT_MS = 300;
const SAFARI_WAIT_MS = 50;

/** Resolves once the app has drawn and has nothing else to do. Safari cannot tell, so there it is a short pause. */
export const whenIdle = () =>
  new Promise((resolve) => {
    if (globalThis.requestIdleCallback) globalThis.requestIdleCallback(() => resolve(), { timeout: LONGEST_WAIT_MS });
    else setTimeout(resolve, SAFARI_WAIT_MS);
  });

/** Runs steps that only save time later, one in each idle moment. A step that fails is passed over. */
export async function inIdleMoments(steps, signal) {
  for (const step of steps) {
    await whenIdle();
    if (signal.aborted) return;
    await Promise.resolve()
      .then(step)
      .catch(() => {});
  }
}
