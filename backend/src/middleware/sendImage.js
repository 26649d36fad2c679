import { pipeline } from 'node:stream/promises';

/** Sends a stream of JPEG. A reader who scrolls past before it has all arrived is no fault. */
export const sendImage = (res, stream) =>
  pipeline(stream, res.type('jpeg')).catch((error) => {
    if (!['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'].includes(error.code)) throw error;
    stream.destroy();
  });
