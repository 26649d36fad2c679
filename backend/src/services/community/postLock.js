import { lockRow } from './sql.js';

/** Changes to one post's likes, comments and reports take turns, and always lock the post before anything on it. */
export const lockPost = (db, id) => lockRow(db, 'Post', id);
