import { connect } from '../database.js';
import { settingsFromEnvironment } from '../environment.js';
import { databaseSettings } from '../settings.js';

/** Runs an operator's command with `{ db, pool, log }` and prints what it returns, or why it failed. */
export async function runCommand(command) {
  const database = connect(settingsFromEnvironment(databaseSettings));
  try {
    console.log(await command(database, process.argv.slice(2)));
  } catch (error) {
    console.error(error.message || error.code);
    process.exitCode = 1;
  } finally {
    await database.close();
  }
}
