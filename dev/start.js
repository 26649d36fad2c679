// `npm run dev`: the API, the app and the staff console, until Ctrl-C.
import concurrently from 'concurrently';
import { ADDRESSES } from './addresses.js';
import { DATABASE_URL, ensureDatabase } from './database.js';

await ensureDatabase(DATABASE_URL).catch((error) => {
  console.error(error.message);
  process.exit(1);
});

const { result } = concurrently(
  [
    { name: 'api', command: 'node dev/server.js' },
    {
      name: 'app',
      command: `expo start --port ${ADDRESSES.app.port}`,
      cwd: 'dev/app',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_METRO_LAZY: '1',
        EXPO_PUBLIC_API_URL: ADDRESSES.api.origin,
        ...process.env,
      },
    },
    {
      name: 'console',
      command: `vite --port ${ADDRESSES.console.port} --strictPort --logLevel warn`,
      cwd: 'staff-console',
      env: { VITE_API_URL: ADDRESSES.api.origin },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => (process.exitCode = 1));
