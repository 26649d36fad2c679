import { pipeline } from 'node:stream/promises';
import { isReaderGone } from '../errors.js';

/** Sends a stream of JPEG. A reader who scrolls past before it has all arrived is no fault. */
export const sendImage = (res, stream) =>
  pipeline(stream, res.type('jpeg')).catch((error) => {
    if (!isReaderGone(error)) throw error;
    stream.destroy();
  });
