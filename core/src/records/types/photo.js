import { z } from 'zod';
import { id } from '../../fields/index.js';

const pixels = z.int().min(1).max(65_535);

export default {
  path: '/photos',
  fields: { albumId: id.nullable(), width: pixels, height: pixels, isShared: z.boolean() },
  defaults: { isShared: false },
  readOnly: { blobUrl: z.string().nullable() },
  automatic: ['width', 'height'],
  publicFlag: 'isShared',
  links: { albumId: { to: 'album' } },
};
