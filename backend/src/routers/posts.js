import { commentFields, newPostSchema } from '@pahiya/core/community';
import { id } from '@pahiya/core/fields';
import { z } from 'zod';
import { commentPaging, createComment, deleteComment, listComments } from '../services/community/comments.js';
import { listFeed } from '../services/community/feed.js';
import { createPost, deletePost, setLiked } from '../services/community/posts.js';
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
    path: '/posts',
    who: 'signedIn',
    summary: 'The posts of a person or a community, or else your own, newest first',
    query: z.object({ ...newestPaging.query, authorId: id.optional(), communityId: id.optional() }),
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
    method: 'delete',
    path: '/posts/:id',
    who: 'signedIn',
    summary: 'Delete a post of yours',
    handle: ({ ctx, user, params }) => deletePost(ctx, user, params.id),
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
    summary: 'The comments on a post, oldest first',
    query: z.object(commentPaging.query),
    reply: pageOf(comment),
    handle: ({ ctx, user, params, query }) => listComments(ctx, user, params.id, query),
  },
  {
    method: 'post',
    path: '/posts/:id/comments',
    who: 'member',
    summary: 'Comment on a post. With an id of your own, it is safe to repeat',
    body: z.object({ id: id.optional(), ...commentFields }),
    reply: comment,
    status: 201,
    handle: ({ ctx, user, params, body }) => createComment(ctx, user, params.id, body),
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
