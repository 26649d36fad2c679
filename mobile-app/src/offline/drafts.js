import { noteProblem } from './problems';
import { isObject } from './scopedStorage';
import { createTaskQueue } from './taskQueue';

/**
 * @typedef {object} Draft Something half-done on a screen, which comes back if the app is killed.
 * @property {object} values
 * @property {{ name: string, params?: object }} [route] The screen that was showing it, while one is.
 * @property {number} [savedAt]
 */

const isDraft = ({ values, route }) => isObject(values) && (!route || typeof route.name === 'string');

/**
 * One account's drafts by name. They are read at launch, so a screen has its own from its first frame.
 * @param {import('./scopedStorage').Storage} accountStorage
 */
export async function openDrafts(accountStorage) {
  const storage = accountStorage.within('drafts/');
  const drafts = new Map(await storage.entries('', isDraft));
  const untouched = new Set(drafts.keys());
  const unsaved = new Set();
  const enqueue = createTaskQueue();
  let isClosed = false;

  // Keystrokes that come during a write share the next one. With storage full, the words are still on the screen.
  function save(name) {
    unsaved.add(name);
    return enqueue(async () => {
      if (isClosed || !unsaved.delete(name)) return;
      await (drafts.has(name) ? storage.write(name, drafts.get(name)) : storage.remove([name]));
    }).catch((error) => noteProblem(error, 'draft'));
  }

  return {
    /** @returns {Draft | undefined} */
    get: (name) => drafts.get(name),

    /** A draft that an earlier launch left, if no screen has taken it up since. */
    leftOver: (name) => (untouched.has(name) ? drafts.get(name) : undefined),

    put(name, draft) {
      untouched.delete(name);
      drafts.set(name, { ...draft, savedAt: Date.now() });
      return save(name);
    },

    remove: async (name) => drafts.delete(name) && save(name),

    /** The screen that last had a draft and was never left. At launch, that is the one that a kill interrupted. */
    latestRoute: () =>
      [...drafts.values()].filter(({ route }) => route).sort((a, b) => b.savedAt - a.savedAt)[0]?.route,

    /** Once the owner has been taken back, no launch does so again unless a screen saves its draft anew. */
    forgetRoutes() {
      for (const [name, { route, ...draft }] of drafts) {
        if (!route) continue;
        drafts.set(name, draft);
        save(name);
      }
    },

    close() {
      isClosed = true;
      return enqueue(() => {});
    },
  };
}
