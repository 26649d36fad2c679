import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';

const TIMEOUT_MS = 30_000;

/** A bucket of an S3-compatible store, addressed by path, which needs no DNS name for each bucket. */
export function createS3Store({ S3_ENDPOINT, S3_BUCKET, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }) {
  const bucketUrl = `${S3_ENDPOINT.replace(/\/+$/, '')}/${S3_BUCKET}`;
  const client = new AwsClient({
    service: 's3',
    region: S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    retries: 2,
  });

  // Each reply is read whole, so that a slow phone never holds a connection to the store.
  async function send(method, key, body) {
    const reply = await client.fetch(`${bucketUrl}/${key}`, { method, body, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return bytes;
    const code = /<Code>(\w+)<\/Code>/.exec(bytes.toString())?.[1] ?? reply.status;
    if (code === 'NoSuchKey') return null;
    throw Object.assign(new Error(`The media store refused a ${method}: ${code}`), { code });
  }

  return {
    put: (key, buffer) => send('PUT', key, buffer),
    async get(key) {
      const bytes = await send('GET', key);
      return bytes && Readable.from(bytes, { objectMode: false });
    },
    remove: (keys) => Promise.all(keys.map((key) => send('DELETE', key))),
  };
}
