import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { finished } from 'node:stream';
import { callbackify } from 'node:util';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MB } from '@pahiya/core/photos';
import multer from 'multer';
import { z } from 'zod';
import { invalid, tooLarge } from '../errors.js';

// Some clients hear no reply until they have sent everything, so a body up to this size is read out before refusing.
const MAX_HEARD_OUT_BYTES = 4 * MAX_PHOTO_BYTES;

/** Holds an upload in a file that has no name, so that it takes no memory and not even a crash leaves it behind. */
async function spool(req, { stream }) {
  const name = path.join(tmpdir(), `pahiya-upload-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  finished(req.res, () => file.close().catch(() => {}));
  await unlink(name);
  await file.writeFile(stream);
  return { read: async (room) => room.subarray(0, (await file.read(room, { position: 0 })).bytesRead) };
}

/** The part of a route that takes one file, as `req.file`, and text `fields`. Its refusals call the file a `noun`. */
export function receiveFile({ noun, maxMb, fields }) {
  const oversized = () => tooLarge(`A ${noun} can be at most ${maxMb} MB.`);
  const malformed = () => invalid({ file: `Send one ${noun} as the multipart field "file"` });
  const parse = multer({
    storage: { _handleFile: callbackify(spool), _removeFile: (req, file, done) => done(null) },
    limits: { fileSize: maxMb * 2 ** 20, files: 1, fields: 10, fieldSize: 1000 },
  }).single('file');

  function receive(req, res, next) {
    if (req.get('Content-Length') > MAX_HEARD_OUT_BYTES) throw oversized();
    parse(req, res, (error) => {
      if (error?.syscall && !req.readableAborted) next(error);
      else if (error?.code === 'LIMIT_FILE_SIZE') next(oversized());
      else next(error || !req.file ? malformed() : undefined);
    });
  }

  return {
    consumes: 'multipart/form-data',
    before: () => [receive],
    body: z.object({ file: z.string().meta({ format: 'binary' }).optional(), ...fields }),
  };
}

/** The same for one image. Its handler passes `req.file` to `processImage`. */
export const receiveImage = (fields) => receiveFile({ noun: 'photo', maxMb: MAX_PHOTO_MB, fields });
