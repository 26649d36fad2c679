const HOUR = 3600;

const limit = (name, uses, seconds = HOUR) => ({
  name,
  uses,
  seconds,
  message: `That is a lot of ${name} in a short time. Try again later.`,
});

/** For each person. They are meant to stop a script, and sit well above what anyone does by hand. */
export const LIMITS = {
  posts: limit('posts', 100),
  comments: limit('comments', 300),
  changes: limit('changes', 300),
  searches: limit('searches', 3000),
  refreshes: limit('refreshes', 6000),
  follows: limit('follows', 300),
  reports: limit('reports', 60),
  stories: limit('stories', 120),
  communities: limit('communities', 20, 24 * HOUR),
};
