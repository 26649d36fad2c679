import { changeStaffRole } from '../services/moderation/staffRole.js';
import { runCommand } from './runCommand.js';

await runCommand((database, [verb, ...contact]) => changeStaffRole(database, verb, contact.join(' ')));
