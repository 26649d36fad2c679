import { runSql } from '../database.js';
import { ApiError } from '../errors.js';
import { sql } from './sql.js';

export async function checkHealth({ db }) {
  const [{ isReadOnly }] = await runSql(
    db,
    sql`SELECT current_setting('transaction_read_only')::bool AS "isReadOnly"`,
  ).catch(() => {
    throw new ApiError(503, 'unavailable', 'The database does not answer.');
  });
  if (isReadOnly) throw new ApiError(503, 'unavailable', 'The database is read-only.');
  return { status: 'ok' };
}

export const publicSetup = ({ settings, sms }) => ({
  phoneSignIn: Boolean(sms),
  operatorName: settings.OPERATOR_NAME ?? null,
  grievanceContact: settings.GRIEVANCE_CONTACT ?? null,
});
