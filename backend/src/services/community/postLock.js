/** Changes to one post's likes, comments and reports take turns, and always lock the post before anything on it. */
export const lockPost = (db, id) => db.$executeRaw`SELECT FROM "Post" WHERE "id" = ${id}::uuid FOR NO KEY UPDATE`;
