import { MAX_LISTED_WORDS, phraseKey } from '@pahiya/core/community';
import { runSql, transaction } from '../../database.js';
import { invalid } from '../../errors.js';
import { sql } from '../sql.js';
import { logAction } from './actionLog.js';

export const readWordList = async ({ db }) => ({
  words: (await db.listedWord.findMany({ orderBy: { key: 'asc' } })).map(({ word }) => word),
});

export const editWordList = (ctx, staff, { add, remove, reason }) =>
  transaction(ctx, async (db) => {
    await db.listedWord.deleteMany({ where: { key: { in: remove.map(phraseKey) } } });
    await db.listedWord.createMany({ data: add.map((word) => ({ word, key: phraseKey(word) })), skipDuplicates: true });
    if ((await db.listedWord.count()) > MAX_LISTED_WORDS)
      throw invalid({ add: `The list holds ${MAX_LISTED_WORDS} words` });
    await logAction(db, { actorId: staff.id, action: 'editWordList', targetType: 'wordList', reason });
    return readWordList({ db });
  });

/** Hides a post or comment that has a listed word, and queues it with a report that no person made. */
export async function holdIfListed(db, targetType, { id, postId, authorId, text, createdAt }) {
  const [listed] = await runSql(db, sql`SELECT FROM "ListedWord" WHERE strpos(${phraseKey(text)}, "key") > 0 LIMIT 1`);
  if (!listed) return;
  await db[targetType].update({ where: { id }, data: { status: 'hidden', statusBy: 'words' } });
  const links = targetType === 'post' ? { postId: id } : { postId, commentId: id };
  await db.report.create({
    data: { targetType, targetId: id, subjectId: authorId, reason: 'words', createdAt, ...links },
  });
}
