import { createSession } from './api/session';
import { createPreferences } from './offline/preferences';
import { createRecorder } from './offline/trips/recorder';

/** Builds what outlives every screen from the services that an entry file hands in. */
export const assemble = (services) => ({
  ...services,
  preferences: createPreferences(services),
  session: createSession(services),
  recorder: createRecorder(services),
});
