import { HOUR_MS } from '@pahiya/core/dates';
import { createComment } from '../../../backend/src/services/community/comments.js';
import { createCommunity } from '../../../backend/src/services/community/communities.js';
import { follow } from '../../../backend/src/services/community/follows.js';
import { joinCommunity } from '../../../backend/src/services/community/members.js';
import { setPinned } from '../../../backend/src/services/community/postMarks.js';
import { createPost, setLiked } from '../../../backend/src/services/community/posts.js';
import { moderate } from '../../../backend/src/services/moderation/actions.js';
import { ban } from '../../../backend/src/services/moderation/bans.js';
import { createReport } from '../../../backend/src/services/moderation/reports.js';
import { COMMUNITIES, PEOPLE, postsFor } from '../communityCast.js';

const FOUNDED_HOURS_AGO = 180 * 24;

async function addPeople(demo) {
  const people = { owner: demo.owner };
  for (const [name, { displayName, vehicle, build }] of Object.entries(PEOPLE)) {
    people[name] = await demo.addUser(`${name}@pahiya.example`, { handle: `demo_${name}`, displayName });
    const vehicleId = demo.idOf(`${name}Vehicle`);
    const ops = [
      vehicle && { type: 'vehicle', id: vehicleId, set: { ...vehicle, isPublic: true } },
      build && {
        type: 'buildEntry',
        id: demo.idOf(`${name}Build`),
        set: { vehicleId, date: demo.dayAgo(9), ...build },
      },
    ];
    await demo.save(ops.filter(Boolean), people[name]);
  }
  return people;
}

export default async function addCommunity(ctx, demo) {
  const hoursAgo = (hours) => ({ ...ctx, clock: { now: () => new Date(ctx.clock.now() - hours * HOUR_MS) } });
  const founding = hoursAgo(FOUNDED_HOURS_AGO);
  const people = await addPeople(demo);
  const named = (names = '') =>
    names
      .split(' ')
      .filter(Boolean)
      .map((name) => people[name]);

  for (const friend of named('rider driver')) await follow(founding, people.owner, friend.id);
  for (const friend of named('rider driver tourer')) await follow(founding, friend, people.owner.id);

  const communityIds = {};
  for (const [key, { members, ...fields }] of Object.entries(COMMUNITIES)) {
    const [founder, ...others] = named(members);
    communityIds[key] = (await createCommunity(founding, founder, fields)).id;
    for (const member of others) await joinCommunity(founding, member, communityIds[key]);
  }

  for (const sample of postsFor(demo)) {
    const { by, to, hours, likedBy, comments = [], replies = [], isPinned, reportedBy, removedFor, ...fields } = sample;
    const post = { kind: 'general', photoIds: [], communityId: communityIds[to], ...fields };
    const { id } = await createPost(hoursAgo(hours), people[by], post);
    const later = hoursAgo(hours - 1);
    const report = (reporter, targetType, targetId, reason) =>
      createReport(later, reporter, { targetType, targetId, reason });

    for (const fan of named(likedBy)) await setLiked(later, fan, id, true);
    if (isPinned) await setPinned(later, people.owner, id, true);
    let comment;
    for (const [index, [name, text, reporters]] of [...comments, ...replies].entries()) {
      const parentId = index < comments.length ? null : comment.id;
      comment = await createComment(hoursAgo(hours - (index + 1) / 4), people[name], id, { text, parentId });
      for (const reporter of named(reporters)) await report(reporter, 'comment', comment.id, 'dangerous');
    }
    for (const reporter of named(reportedBy)) await report(reporter, 'post', id, 'spam');
    if (removedFor)
      await moderate(later, people.owner, { targetType: 'post', targetId: id, action: 'remove', reason: removedFor });
  }
  const spammer = { communityId: communityIds.riders, userId: people.spammer.id };
  await ban(hoursAgo(10), people.owner, { ...spammer, reason: 'No adverts (rule 3)' });
  await createReport(hoursAgo(20), people.tourer, { targetType: 'user', targetId: people.spammer.id, reason: 'scam' });
}
