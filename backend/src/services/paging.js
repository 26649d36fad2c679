import { z } from 'zod';

const MAX_PAGE_SIZE = 100;

export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

function decode(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/**
 * Paging by key. `keys` maps each sort column, the last one unique, to the schema of its value in a cursor.
 * - `query` goes into a route's query schema; it gives `limit`, and `cursor` as `{ [column]: value }`.
 * - `args(query, where)` is the argument of Prisma's `findMany`. Raw SQL takes `limit + 1` rows itself.
 * - `page(rows, query)` gives `{ items, nextCursor }`.
 */
export function keyPaging(keys, direction = 'desc') {
  const columns = Object.keys(keys);
  const cursorSchema = z.object(keys);
  const beyond = direction === 'desc' ? 'lt' : 'gt';

  function readCursor(text, context) {
    const { data } = cursorSchema.safeParse(decode(text));
    if (!data) context.addIssue('Must be the nextCursor of an earlier page');
    return data;
  }

  // The bound on the first column repeats what the OR says, in a form that an index can seek to.
  const after = (cursor) => ({
    [columns[0]]: { [`${beyond}e`]: cursor[columns[0]] },
    OR: columns.map((column, index) => ({
      ...Object.fromEntries(columns.slice(0, index).map((equal) => [equal, cursor[equal]])),
      [column]: { [beyond]: cursor[column] },
    })),
  });

  return {
    columns,
    query: {
      limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(20),
      cursor: z.string().max(1000).transform(readCursor).optional(),
    },
    args: ({ cursor, limit }, where = {}) => ({
      where: cursor ? { AND: [where, after(cursor)] } : where,
      orderBy: columns.map((column) => ({ [column]: direction })),
      take: limit + 1,
    }),
    page: (rows, { limit }) => ({
      items: rows.slice(0, limit),
      nextCursor:
        rows.length > limit ? Buffer.from(JSON.stringify(rows[limit - 1], columns)).toString('base64url') : null,
    }),
  };
}
