import { indiaDay } from '@pahiya/core/dates';
import { formatNumber } from '@pahiya/core/money';
import { noticeBody, openRemindersIn, planDailyNotices, remainingOf, reminderTitle } from '@pahiya/core/reminders';
import { runSql } from '../../database.js';
import { translator } from '../../translate.js';
import { tablesOf } from '../export/pages.js';
import { sql } from '../sql.js';
import { unsubscribeUrl } from './subscription.js';

const FIRST_ID = '00000000-0000-0000-0000-000000000000';

/** Takes today's turn of the next subscriber after an id. Only one server can, and before anything is sent. */
const takeTurn = (today, afterId) => sql`
  UPDATE "ReminderMail" m SET "day" = ${today} FROM "User" u
  WHERE u."id" = m."userId" AND m."userId" = (
    SELECT "userId" FROM "ReminderMail" waiting JOIN "User" ON "id" = "userId"
    WHERE "userId" > ${afterId} AND ("day" IS NULL OR "day" < ${today})
      AND "emailReminders" AND "email" IS NOT NULL AND "deletionRequestedAt" IS NULL
    ORDER BY "userId" LIMIT 1 FOR UPDATE OF waiting SKIP LOCKED
  )
  RETURNING u."id", u."email", u."language", m."origin", m."handed"`;

async function waitingReminders(ctx, userId, today) {
  const tables = await tablesOf(ctx, userId, ['vehicle', 'reminder', 'licence']);
  return openRemindersIn(tables).map((reminder) => {
    const vehicle = tables.vehicle.get(reminder.vehicleId);
    return { ...reminder, vehicle, ...remainingOf(reminder, { today, odometerKm: vehicle?.odometerKm ?? 0 }) };
  });
}

function mailOf(ctx, subscriber, notices) {
  const t = translator(subscriber.language, 'service');
  const dates = new Intl.DateTimeFormat(`${subscriber.language}-IN`, { dateStyle: 'long', timeZone: 'UTC' });
  const format = {
    fullDate: (day) => dates.format(new Date(day)),
    distance: (km) => t('mail:reminders.km', { km: formatNumber(km, 0) }),
  };
  const titles = notices.map(({ item }) => reminderTitle(t, item));
  const list = notices.map((notice, index) => `${titles[index]}\n${noticeBody(t, notice, format)}`).join('\n\n');
  const url = unsubscribeUrl(ctx, subscriber);
  return {
    to: subscriber.email,
    subject: t('mail:reminders.subject', { count: notices.length, title: titles[0] }),
    text: `${list}\n\n${t('mail:reminders.footer', { app: new URL('/app/reminders', url).href, url })}`,
    // RFC 8058: a mail app shows its own button, which posts to this address.
    headers: {
      'List-Unsubscribe': { prepared: true, value: `<${url}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}

// After any other failure the mail may have arrived, or the mailbox is refused outright, so it waits for tomorrow.
const mayTryAgain = ({ responseCode, syscall, code }) =>
  responseCode < 500 || syscall === 'connect' || ['EDNS', 'EAUTH'].includes(code);

async function remind(ctx, subscriber, today) {
  const update = (data) => ctx.db.reminderMail.updateMany({ where: { userId: subscriber.id }, data });
  let mail;
  try {
    const reminders = await waitingReminders(ctx, subscriber.id, today);
    const { show, handed } = planDailyNotices(reminders, today, subscriber.handed);
    mail = show.length > 0 && mailOf(ctx, subscriber, show);
    if (mail) await ctx.mail.send(mail);
    await update({ handed });
  } catch (err) {
    ctx.log.error({ err }, 'A reminder mail was not sent');
    if (!mail || mayTryAgain(err)) await update({ day: null });
  }
}

/** Mails each subscriber what has come due since their last mail. It is safe to run at any time, on many servers. */
export async function sendEmailReminders(ctx) {
  const today = indiaDay(ctx.clock.now());
  let afterId = FIRST_ID;
  for (;;) {
    const [subscriber] = await runSql(ctx.db, takeTurn(today, afterId));
    if (!subscriber) return;
    await remind(ctx, subscriber, today);
    afterId = subscriber.id;
  }
}
