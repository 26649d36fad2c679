// The real server with one new account, for a test runner that cannot load it. It answers each message from its parent.
import { startServer } from './server.js';

const server = await startServer();
const owner = await server.signUp();

process.on('message', async ({ number, method, path, body }) => {
  process.send({ number, body: (await owner[method](path, body)).body });
});
process.on('disconnect', () => server.stop());
process.send({ isReady: true });
