import '../backend/src/environment.js';

const { PORT = 3000, APP_PORT = 8081, CONSOLE_PORT = 5173 } = process.env;

export const ADDRESSES = {
  api: new URL(`http://localhost:${PORT}/`),
  app: new URL(`http://localhost:${APP_PORT}/app/`),
  console: new URL(`http://localhost:${CONSOLE_PORT}/console/`),
};
