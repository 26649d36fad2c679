import { once } from 'node:events';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipArchive } from 'archiver';

const READER_LEFT = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

/**
 * Streams `files`, an async iterable of `{ name, content, isCompressed? }`, to `out`. A file is opened only once the
 * one before it is written, so memory stays flat however slow the reader. A failure breaks the download off: a ZIP
 * that ended cleanly would pass for a whole one.
 */
export async function writeZip(files, out) {
  const zip = new ZipArchive();
  const sent = pipeline(zip, out);

  async function fill() {
    for await (const { name, content, isCompressed } of files) {
      const source = content instanceof Readable ? content : Readable.from(content, { objectMode: false });
      source.on('error', (error) => zip.destroy(error));
      try {
        if (zip.destroyed) return;
        await once(zip.append(source, { name, store: isCompressed }), 'entry');
      } finally {
        source.destroy();
      }
    }
    await zip.finalize();
  }

  fill().catch((error) => zip.destroy(error));
  await sent.catch((error) => {
    if (!READER_LEFT.includes(error.code)) throw error;
  });
}
