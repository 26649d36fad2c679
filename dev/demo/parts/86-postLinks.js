import { makeLink } from '../../../backend/src/services/postLinks/links.js';

export default async function addPostLink(ctx, { owner }) {
  const story = await ctx.db.post.findFirst({ where: { authorId: owner.id, kind: 'tripStory' } });
  await makeLink(ctx, owner, story.id);
}
