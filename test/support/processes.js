import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs a server script with only the given settings, and waits for its /health. `stop` gives its exit code. */
export async function startProcess(script, env, { onLine } = {}) {
  const PORT = env.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, [script], {
    cwd: ROOT,
    env: { ...env, PORT },
    stdio: ['ignore', onLine ? 'pipe' : 'ignore', 'inherit'],
  });
  if (onLine) createInterface(child.stdout).on('line', onLine);
  const exit = once(child, 'exit');
  const stop = async (signal = 'SIGTERM') => (child.kill(signal), (await exit)[0]);

  for (let tries = 0; tries < 600 && child.exitCode === null; tries += 1) {
    const health = await fetch(`${url}/health`).catch(() => null);
    if (health?.ok) return { url, stop, pid: child.pid };
    await sleep(100);
  }
  await stop('SIGKILL');
  throw new Error(`${script} did not start`);
}
