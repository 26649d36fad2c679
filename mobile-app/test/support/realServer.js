import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Gives `call(method, path, body)`, which makes a request of the real server as one account and gives the reply's body. */
export function realServer() {
  const waiting = [];
  let child;
  beforeAll(async () => {
    child = fork(require.resolve('../../../test/support/forkedServer.js'));
    await once(child, 'message');
    child.on('message', ({ number, body }) => waiting[number](JSON.parse(JSON.stringify(body))));
  }, 120_000);
  afterAll(() => {
    child.disconnect();
    return once(child, 'exit');
  });
  return (method, path, body) =>
    new Promise((resolve) => child.send({ number: waiting.push(resolve) - 1, method, path, body }));
}
