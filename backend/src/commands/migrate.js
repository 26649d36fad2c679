import { migrate } from '../database.js';
import { runCommand } from './runCommand.js';

await runCommand(async (database) => {
  const names = await migrate(database);
  return names.length ? `Applied ${names.join(', ')}.` : 'The database is up to date.';
});
