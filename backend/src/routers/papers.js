import { COPY_TYPES, copyFilePath, MAX_COPY_MB } from '@pahiya/core/papers';
import { receiveFile } from '../middleware/receiveImage.js';
import { sendDownload } from '../middleware/sendImage.js';
import { openCopy, uploadCopy } from '../services/papers.js';
import { recordReply } from './records.js';

export default COPY_TYPES.flatMap((type) => [
  {
    method: 'post',
    path: copyFilePath(type, ':id'),
    who: 'signedIn',
    summary: `Upload the photo or PDF of one ${type}. Safe to repeat`,
    ...receiveFile({ noun: 'copy', maxMb: MAX_COPY_MB }),
    reply: recordReply(type),
    status: 201,
    handle: ({ ctx, user, params, req }) => uploadCopy(ctx, user, { type, id: params.id }, req.file),
  },
  {
    method: 'get',
    path: copyFilePath(type, ':id'),
    who: 'signedIn',
    summary: `Download the JPEG or PDF of one ${type}`,
    produces: 'application/octet-stream',
    handle: async ({ ctx, user, params, res }) => sendDownload(res, await openCopy(ctx, user, { type, id: params.id })),
  },
]);
