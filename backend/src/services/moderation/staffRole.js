import { readEmail, readPhone } from '@pahiya/core/input';
import { transaction } from '../../database.js';
import { logAction } from './actionLog.js';

const CHANGES = new Map([
  ['grant', { role: 'platformModerator', action: 'grantStaff', outcome: 'is now staff' }],
  ['revoke', { role: 'user', action: 'revokeStaff', outcome: 'is no longer staff' }],
]);

/** Grants or revokes the staff role of the account with this email or number, and says what it did. */
export async function changeStaffRole(database, verb, contact) {
  const change = CHANGES.get(verb);
  const [field, read] = contact.includes('@') ? ['email', readEmail] : ['phone', readPhone];
  const { value } = read(contact);
  if (!change || !value) throw new Error('Usage: npm run staff -- grant|revoke <email or mobile number>');
  await transaction(database, async (db) => {
    const user = await db.user.findUnique({ where: { [field]: value } });
    if (!user) throw new Error(`No account has ${value}. Sign in to the app with it once, then try again.`);
    await db.user.update({ where: { id: user.id }, data: { role: change.role } });
    await logAction(db, { action: change.action, targetType: 'user', targetId: user.id, reason: 'Operator’s command' });
  });
  return `${value} ${change.outcome}.`;
}
