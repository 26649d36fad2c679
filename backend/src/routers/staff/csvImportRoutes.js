import { requiredText } from '@pahiya/core/fields';
import express from 'express';
import { z } from 'zod';
import { confirmImport, previewImport } from '../../services/staff/csvImport.js';
import { reason } from '../../services/staff/reason.js';

function fromJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const answers = {
  columns: z
    .string()
    .max(3000)
    .describe('The field at each position, with commas between. An empty one leaves its column out')
    .transform((list) => list.split(','))
    .optional(),
  makes: z
    .preprocess(fromJson, z.record(z.string(), requiredText(60)))
    .describe('JSON that says what each unknown make should be')
    .optional(),
};

/** The two routes behind the console's import panel. */
export function csvImportRoutes({ path, what, row, kind }) {
  const route = {
    method: 'post',
    who: 'staff',
    consumes: 'text/csv',
    before: () => [express.text({ type: () => true, limit: '10mb' })],
    body: z.string({ error: 'Send the CSV file as the body' }),
    reply: z.object({
      counts: z.object({ added: z.int(), updated: z.int(), unchanged: z.int(), refused: z.int() }),
      rows: z.array(
        z.object({
          previous: row.nullable(),
          ...row.shape,
          line: z.int(),
          change: z.enum(['added', 'updated', 'unchanged']),
        }),
      ),
      errors: z.array(
        z.object({
          line: z.int().nullable(),
          message: z.string(),
          question: z.object({ make: z.string(), suggestion: z.string().nullable() }).optional(),
        }),
      ),
    }),
  };
  return [
    {
      ...route,
      path: `${path}/preview`,
      summary: `What importing a CSV of ${what} would do. Nothing is written`,
      query: z.object(answers),
      handle: ({ ctx, body, query }) => previewImport(ctx, kind, body, query),
    },
    {
      ...route,
      path,
      summary: `Import a CSV of ${what}, leaving out the rows with errors`,
      query: z.object({ reason, ...answers }),
      handle: ({ ctx, user, body, query }) => confirmImport(ctx, kind, { csv: body, actorId: user.id, ...query }),
    },
  ];
}
