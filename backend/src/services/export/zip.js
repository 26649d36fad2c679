import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipArchive } from 'archiver';
import { isReaderGone } from '../../errors.js';

const BLOCK_BYTES = 65_536;

// The archiver writes each field of a header by itself, and each would otherwise be a chunk on the wire.
async function* inBlocks(chunks) {
  let block = [];
  let bytes = 0;
  for await (const chunk of chunks) {
    block.push(chunk);
    bytes += chunk.length;
    if (bytes < BLOCK_BYTES) continue;
    yield Buffer.concat(block);
    block = [];
    bytes = 0;
  }
  yield Buffer.concat(block);
}

// The archiver sums each chunk without a break, so a large one would hold up other requests.
function* blocksOf(bytes) {
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) yield bytes.subarray(start, start + BLOCK_BYTES);
}

/**
 * Streams `files`, an async iterable of `{ name, content, isCompressed? }`, to `out`. A file is opened only once the
 * one before it is written, so memory stays flat however slow the reader. A failure breaks the download off: a ZIP
 * that ended cleanly would pass for a whole one.
 */
export async function writeZip(files, out) {
  const zip = new ZipArchive();
  const sent = pipeline(zip, inBlocks, out);

  function streamOf(content) {
    const chunks = content instanceof Uint8Array ? blocksOf(content) : content;
    const stream = chunks instanceof Readable ? chunks : Readable.from(chunks, { objectMode: false });
    return stream.on('error', (error) => zip.destroy(error));
  }

  async function fill() {
    for await (const { name, content, isCompressed } of files) {
      const source = typeof content === 'string' ? content : streamOf(content);
      try {
        if (zip.destroyed) return;
        await once(zip.append(source, { name, store: isCompressed }), 'entry');
      } finally {
        source.destroy?.();
      }
    }
    await zip.finalize();
  }

  fill().catch((error) => zip.destroy(error));
  await sent.catch((error) => {
    if (!isReaderGone(error)) throw error;
  });
}
