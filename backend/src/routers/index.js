import { z } from 'zod';
import { loadFolder } from '../loadFolder.js';
import { describeApi } from '../openapi.js';

let description;

const describeRoute = {
  method: 'get',
  path: '/openapi.json',
  who: 'anyone',
  summary: 'This description of the API',
  reply: z.looseObject({ openapi: z.string() }),
  handle: () => (description ??= describeApi(ROUTES)),
};

const parameterCount = ({ path }) => path.split(':').length;

/** Every route, from each file here. Fixed paths come first, so /vehicles/lookup is not read as /vehicles/:id. */
export const ROUTES = [...(await loadFolder(new URL('./', import.meta.url))).flat(), describeRoute].sort(
  (a, b) => parameterCount(a) - parameterCount(b),
);
