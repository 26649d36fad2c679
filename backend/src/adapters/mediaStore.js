import { z } from 'zod';
import { createFolderStore } from './media/folderStore.js';
import { createS3Store } from './media/s3Store.js';

/**
 * `put(key, buffer)` resolves once the bytes are safe; `get(key)` gives a readable stream, or null for an unknown key;
 * `remove(keys)` is safe to repeat. Keys are made by the server, with / between their parts.
 */
export default {
  name: 'mediaStore',
  methods: ['put', 'get', 'remove'],
  settings: {
    MEDIA_DIR: z.string().default('./media'),
    S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an address such as https://host:9000' }).optional(),
    S3_BUCKET: z
      .string()
      .regex(/^[a-z0-9][a-z0-9.-]{2,62}$/, "must be a bucket's name")
      .optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
  },
  together: ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  create: (settings) => (settings.S3_ENDPOINT ? createS3Store(settings) : createFolderStore(settings.MEDIA_DIR)),
};
