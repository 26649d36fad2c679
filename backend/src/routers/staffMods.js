import { id, text } from '@pahiya/core/fields';
import { MOD_CATEGORIES, modFieldsSchema } from '@pahiya/core/mods';
import { z } from 'zod';
import { receiveImage } from '../middleware/receiveImage.js';
import { cataloguePaging, createMod, editMod, listCatalogue, setModListed } from '../services/mods/curate.js';
import { addModImage, removeModImage, setModCover } from '../services/mods/images.js';
import { findMod, modSchema } from '../services/mods/present.js';
import { pageOf } from '../services/paging.js';
import { reason } from '../services/staff/reason.js';
import { seenSchema } from '../services/staleEdit.js';
import { csvImportRoutes } from './staff/csvImportRoutes.js';

const modWithReason = modFieldsSchema.safeExtend({ reason });

export default [
  {
    method: 'get',
    path: '/staff/mods',
    who: 'staff',
    summary: 'The catalogue by name, retired mods included',
    query: z.object({
      q: text(80).default(''),
      category: z.enum(MOD_CATEGORIES).optional(),
      active: z.stringbool().optional(),
      ...cataloguePaging.query,
    }),
    reply: pageOf(modSchema),
    handle: ({ ctx, query }) => listCatalogue(ctx, query),
  },
  {
    method: 'post',
    path: '/staff/mods',
    who: 'staff',
    summary: 'Add a mod',
    body: modWithReason,
    reply: modSchema,
    status: 201,
    handle: ({ ctx, user, body }) => createMod(ctx, user, body),
  },
  {
    method: 'get',
    path: '/staff/mods/:id',
    who: 'staff',
    summary: 'One mod, with its seller links even if it is retired',
    reply: modSchema,
    handle: ({ ctx, params }) => findMod(ctx, params.id),
  },
  {
    method: 'put',
    path: '/staff/mods/:id',
    who: 'staff',
    summary: "Replace a mod's details, fits and sellers",
    body: modWithReason.safeExtend({ seen: seenSchema(modFieldsSchema.shape) }),
    reply: modSchema,
    handle: ({ ctx, user, params, body }) => editMod(ctx, user, params.id, body),
  },
  {
    method: 'put',
    path: '/staff/mods/:id/listing',
    who: 'staff',
    summary: 'Retire a mod, or list it again',
    body: z.object({ active: z.boolean(), reason }),
    reply: modSchema,
    handle: ({ ctx, user, params, body }) => setModListed(ctx, user, params.id, body),
  },
  {
    method: 'post',
    path: '/staff/mods/:id/images',
    who: 'staff',
    summary: 'Add an image to a mod',
    ...receiveImage({ reason }),
    reply: modSchema,
    status: 201,
    handle: ({ ctx, user, params, body, req }) => addModImage(ctx, user, params.id, { ...body, file: req.file }),
  },
  {
    method: 'put',
    path: '/staff/mods/:id/cover',
    who: 'staff',
    summary: "Put one of a mod's images first",
    body: z.object({ imageId: id, reason }),
    reply: modSchema,
    handle: ({ ctx, user, params, body }) => setModCover(ctx, user, params.id, body),
  },
  {
    method: 'delete',
    path: '/staff/mods/:id/images/:imageId',
    who: 'staff',
    summary: "Erase one of a mod's images",
    query: z.object({ reason }),
    handle: ({ ctx, user, params, query }) => removeModImage(ctx, user, params.id, { ...params, ...query }),
  },
  ...csvImportRoutes({
    path: '/staff/mods/import',
    what: 'mods',
    row: modSchema.omit({ id: true, imageUrls: true, isEnginePart: true, createdAt: true }),
    kind: 'mods',
  }),
];
