// The refresh token lives in an HttpOnly cookie that scripts cannot read. The access token stays in memory.
let held = null;

export default {
  cookie: 'app',
  read: async () => held,
  async write(tokens) {
    held = tokens;
  },
  async clear() {
    held = null;
  },
};
