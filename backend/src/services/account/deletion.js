import { isPastGrace, purgeDateOf } from '@pahiya/core/deletion';
import { transaction } from '../../database.js';
import { conflict } from '../../errors.js';
import { endAllSessions } from '../auth/sessions.js';
import { checkCode } from '../auth/signInCodes.js';
import { presentAccount } from '../profile.js';

/** Hides an account and signs it out everywhere. Asking again does not put the purge off. */
export const requestDeletion = (ctx, id) =>
  transaction(ctx, async (db) => {
    const data = { deletionRequestedAt: ctx.clock.now() };
    await db.user.updateMany({ where: { id, deletionRequestedAt: null }, data });
    await endAllSessions({ db }, id);
    const { deletionRequestedAt } = (await db.user.findUnique({ where: { id } })) ?? data;
    return { deletionRequestedAt, purgeAt: purgeDateOf(deletionRequestedAt) };
  });

/** For the public page. It makes no account, and its outcome never tells whether there was one. */
export async function requestDeletionByCode(ctx, contact, code, ip) {
  await checkCode(ctx, { ...contact, code }, ip);
  const user = await ctx.db.user.findUnique({ where: contact });
  if (user) await requestDeletion(ctx, user.id);
}

export async function cancelDeletion(ctx, user) {
  const tooLate = conflict('deletionFinal', 'It is too late to cancel: this account is being erased.');
  if (isPastGrace(user, ctx.clock.now())) throw tooLate;
  const data = { deletionRequestedAt: null };
  const [kept] = await ctx.db.user.updateManyAndReturn({ where: { id: user.id }, data });
  if (!kept) throw tooLate;
  return presentAccount(ctx, kept);
}
