import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { paramsSchemaOf } from './middleware/mountRoutes.js';

const JSON_TYPE = 'application/json';

const errorSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
});

function successOf({ reply, produces, status = 200 }) {
  if (!reply && !produces) return { 204: { description: 'Done' } };
  return { [status]: { description: 'Done', content: { [produces ?? JSON_TYPE]: { schema: reply ?? z.string() } } } };
}

const operationOf = (route) => ({
  method: route.method,
  path: route.path.replace(/:(\w+)/g, '{$1}'),
  summary: route.summary,
  description: `Who may call it: ${route.who}.`,
  tags: [route.path.split('/')[1]],
  security: route.who === 'anyone' ? [] : [{ bearer: [] }],
  request: {
    params: paramsSchemaOf(route),
    query: route.query,
    body: route.body && { content: { [route.consumes ?? JSON_TYPE]: { schema: route.body } } },
  },
  responses: {
    ...successOf(route),
    default: { description: 'Refused', content: { [JSON_TYPE]: { schema: errorSchema } } },
  },
});

/** The OpenAPI document, generated from the schemas that validate the routes. */
export const describeApi = (routes) =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'bearer',
      component: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
    },
    ...routes.map((route) => ({ type: 'route', route: operationOf(route) })),
  ]).generateDocument({ openapi: '3.1.0', info: { title: 'Pahiya API', version: '1' } });
