import dotenv from 'dotenv';
import { readSettings, SettingsError } from './settings.js';

dotenv.config({ quiet: true });

/** Settings for an entry point, from the environment and `.env`. Faults are printed and end the process. */
export function settingsFromEnvironment(schema, defaults = {}) {
  try {
    return readSettings({ ...defaults, ...process.env }, schema);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;
    console.error(error.message);
    return process.exit(1);
  }
}
