import { id } from '@pahiya/core/fields';
import { PHOTO_SIZES } from '@pahiya/core/photos';
import { z } from 'zod';
import { receiveImage } from '../middleware/receiveImage.js';
import { sendImage } from '../middleware/sendImage.js';
import { uploadPhoto } from '../services/media/uploadPhoto.js';
import { listSharedPhotos, viewPhoto } from '../services/media/viewPhotos.js';
import { newestPaging } from '../services/newestPaging.js';
import { pageOf } from '../services/paging.js';
import { recordReply } from './records.js';

const photo = recordReply('photo');

export default [
  {
    method: 'post',
    path: '/media',
    who: 'signedIn',
    summary: 'Upload the bytes of the Photo with this id (safe to repeat), or with no id, make a new Photo',
    ...receiveImage({ id: id.optional(), albumId: id.optional(), isShared: z.stringbool().optional() }),
    reply: photo,
    status: 201,
    handle: ({ ctx, user, req, body }) => uploadPhoto(ctx, user, req.file, body),
  },
  {
    method: 'get',
    path: '/media/:id',
    who: 'signedIn',
    summary: 'A photo of yours, or one that its owner shares',
    query: z.object({ size: z.enum(PHOTO_SIZES).default('display') }),
    produces: 'image/jpeg',
    handle: async ({ ctx, user, params, query, res }) =>
      sendImage(res, await viewPhoto(ctx, user, params.id, query.size)),
  },
  {
    method: 'get',
    path: '/shared-photos',
    who: 'signedIn',
    summary: 'The photos that a person shares, newest first',
    query: z.object({ userId: id, ...newestPaging.query }),
    reply: pageOf(photo.pick({ id: true, width: true, height: true, blobUrl: true, createdAt: true })),
    handle: ({ ctx, user, query }) => listSharedPhotos(ctx, user, query),
  },
];
