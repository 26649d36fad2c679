import { pipeline } from 'node:stream/promises';
import { isReaderGone } from '../errors.js';

// A reader who leaves before it has all arrived is no fault.
const sendStream = (res, stream) =>
  pipeline(stream, res).catch((error) => {
    if (!isReaderGone(error)) throw error;
    stream.destroy();
  });

export const sendImage = (res, stream) => sendStream(res.type('jpeg'), stream);

/** Sends a file that a user made. A browser saves it, and if one shows it instead, it has no origin and no scripts. */
export const sendDownload = (res, { name, stream }) =>
  sendStream(res.attachment(name).set('Content-Security-Policy', "sandbox; default-src 'none'"), stream);
