import { DAY_MS } from '@pahiya/core/dates';

export default {
  name: 'forgetExpired',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.signInCode.deleteMany({ where: { expiresAt: { lt: now } } });
    await db.session.deleteMany({ where: { expiresAt: { lt: now } } });
    await db.refreshToken.deleteMany({ where: { usedAt: { lt: new Date(now - 30 * DAY_MS) } } });
    await db.activity.deleteMany({ where: { createdAt: { lt: new Date(now - 90 * DAY_MS) } } });
    // For a month, whoever tries an old code is told that it has expired.
    await db.invite.deleteMany({ where: { expiresAt: { lt: new Date(now - 30 * DAY_MS) } } });
    await db.rateLimit.deleteMany({ where: { expire: { lt: now.getTime() } } });
  },
};
