// The refresh token lives in an HttpOnly cookie that scripts cannot read. The access token stays in memory.
let current = null;

export default {
  cookie: 'app',
  read: async () => current,
  async write(tokens) {
    current = tokens;
  },
  async clear() {
    current = null;
  },
};
