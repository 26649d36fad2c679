import { runSql } from '../database.js';
import { ApiError } from '../errors.js';
import { sql } from './sql.js';

export async function checkHealth({ db }) {
  await runSql(db, sql`SELECT 1`).catch(() => {
    throw new ApiError(503, 'unavailable', 'The database does not answer.');
  });
  return { status: 'ok' };
}

export const publicSetup = ({ settings, sms }) => ({
  phoneSignIn: Boolean(sms),
  operatorName: settings.OPERATOR_NAME ?? null,
  grievanceContact: settings.GRIEVANCE_CONTACT ?? null,
});
