import { commentFields, newPostSchema, postFields } from '@pahiya/core/community';
import { id, text } from '@pahiya/core/fields';
import { z } from 'zod';
import { commentPaging, createComment, deleteComment, listComments } from '../services/community/comments.js';
import { discoverPaging, listDiscover } from '../services/community/discover.js';
import { editComment, editPost } from '../services/community/editText.js';
import { listFeed } from '../services/community/feed.js';
import { setMuted, setPinned } from '../services/community/postMarks.js';
import { createPost, deletePost, setLiked } from '../services/community/posts.js';
import { searchPosts } from '../services/community/postSearch.js';
import { getPost, listPosts } from '../services/community/postViews.js';
import { previewStory } from '../services/community/stories.js';
import { newestPaging } from '../services/newestPaging.js';
import { pageOf } from '../services/paging.js';
import { comment, post, story } from './replies/community.js';

const likes = post.pick({ isLiked: true, likeCount: true });

export default [
  {
    method: 'get',
    path: '/feed',
    who: 'signedIn',
    summary: 'Your posts and those of the people and communities that you follow, newest first',
    query: z.object(newestPaging.query),
    reply: pageOf(post),
    handle: ({ ctx, user, query }) => listFeed(ctx, user, query),
  },
  {
    method: 'get',
    path: '/discover',
    who: 'signedIn',
    summary: 'Recent posts from all communities, with those for your own kind of vehicle first',
    query: z.object(discoverPaging.query),
    reply: pageOf(post),
    handle: ({ ctx, user, query }) => listDiscover(ctx, user, query),
  },
  {
    method: 'get',
    path: '/post-search',
    who: 'signedIn',
    summary: 'Posts that have some words in their text or in a comment, newest first',
    query: z.object({ ...newestPaging.query, q: text(200), communityId: id.optional() }),
    reply: pageOf(post.extend({ matchingComment: comment.nullable() })),
    handle: ({ ctx, user, query }) => searchPosts(ctx, user, query),
  },
  {
    method: 'get',
    path: '/posts',
    who: 'signedIn',
    summary: 'The posts of a person or a community, or else your own, newest first',
    query: z.object({
      ...newestPaging.query,
      authorId: id.optional(),
      communityId: id.optional(),
      pinned: z.stringbool().optional().describe('Only the community’s pinned post'),
    }),
    reply: pageOf(post),
    handle: ({ ctx, user, query }) => listPosts(ctx, user, query),
  },
  {
    method: 'post',
    path: '/posts',
    who: 'member',
    summary: 'Post to a community or your profile. With an id of your own, it is safe to repeat',
    body: newPostSchema,
    reply: post,
    status: 201,
    handle: ({ ctx, user, body }) => createPost(ctx, user, body),
  },
  {
    method: 'get',
    path: '/posts/:id',
    who: 'signedIn',
    summary: 'One post',
    reply: post,
    handle: ({ ctx, user, params }) => getPost(ctx, user, params.id),
  },
  {
    method: 'patch',
    path: '/posts/:id',
    who: 'member',
    summary: 'Edit the text of a post of yours, which marks it as edited',
    body: z.object({ text: postFields.text.nonoptional() }),
    reply: post,
    handle: ({ ctx, user, params, body }) => editPost(ctx, user, params.id, body),
  },
  {
    method: 'delete',
    path: '/posts/:id',
    who: 'signedIn',
    summary: 'Delete a post of yours',
    handle: ({ ctx, user, params }) => deletePost(ctx, user, params.id),
  },
  {
    method: 'put',
    path: '/posts/:id/mute',
    who: 'signedIn',
    summary: 'Hear no more of a post’s comments, replies and likes',
    handle: ({ ctx, user, params }) => setMuted(ctx, user, params.id, true),
  },
  {
    method: 'delete',
    path: '/posts/:id/mute',
    who: 'signedIn',
    summary: 'Hear of a post again',
    handle: ({ ctx, user, params }) => setMuted(ctx, user, params.id, false),
  },
  {
    method: 'put',
    path: '/posts/:id/pin',
    who: 'member',
    summary: 'Pin a post in a community that you moderate, in place of any other',
    handle: ({ ctx, user, params }) => setPinned(ctx, user, params.id, true),
  },
  {
    method: 'delete',
    path: '/posts/:id/pin',
    who: 'member',
    summary: 'Unpin a post',
    handle: ({ ctx, user, params }) => setPinned(ctx, user, params.id, false),
  },
  {
    method: 'post',
    path: '/posts/:id/likes',
    who: 'member',
    summary: 'Like a post',
    reply: likes,
    handle: ({ ctx, user, params }) => setLiked(ctx, user, params.id, true),
  },
  {
    method: 'delete',
    path: '/posts/:id/likes',
    who: 'signedIn',
    summary: 'Take your like back',
    reply: likes,
    handle: ({ ctx, user, params }) => setLiked(ctx, user, params.id, false),
  },
  {
    method: 'get',
    path: '/posts/:id/comments',
    who: 'signedIn',
    summary: 'The comments on a post, oldest first, each followed by its replies',
    query: z.object(commentPaging.query),
    reply: pageOf(comment),
    handle: ({ ctx, user, params, query }) => listComments(ctx, user, params.id, query),
  },
  {
    method: 'post',
    path: '/posts/:id/comments',
    who: 'member',
    summary: 'Comment on a post. With an id of your own, it is safe to repeat',
    body: z.object({
      id: id.optional(),
      parentId: id.nullish().describe('The comment that it answers'),
      ...commentFields,
    }),
    reply: comment,
    status: 201,
    handle: ({ ctx, user, params, body }) => createComment(ctx, user, params.id, body),
  },
  {
    method: 'patch',
    path: '/posts/:id/comments/:commentId',
    who: 'member',
    summary: 'Edit a comment of yours, which marks it as edited',
    body: z.object(commentFields),
    reply: comment,
    handle: ({ ctx, user, params, body }) => editComment(ctx, user, params.id, params.commentId, body),
  },
  {
    method: 'delete',
    path: '/posts/:id/comments/:commentId',
    who: 'signedIn',
    summary: 'Delete a comment of yours, or any on a post of yours',
    handle: ({ ctx, user, params }) => deleteComment(ctx, user, params.id, params.commentId),
  },
  {
    method: 'get',
    path: '/trips/:id/story',
    who: 'signedIn',
    summary: 'A trip of yours exactly as others would see it in a post',
    reply: story,
    handle: ({ ctx, user, params }) => previewStory(ctx, user, { tripId: params.id }),
  },
  {
    method: 'get',
    path: '/tours/:id/story',
    who: 'signedIn',
    summary: 'A tour of yours exactly as others would see it in a post',
    reply: story,
    handle: ({ ctx, user, params }) => previewStory(ctx, user, { tourId: params.id }),
  },
];
