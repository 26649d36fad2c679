import { RECORD_TYPES } from '../records/index.js';

export const COPY_TYPES = ['paperCopy', 'licenceCopy'];
export const MAX_COPY_MB = 10;
export const MAX_COPY_BYTES = MAX_COPY_MB * 2 ** 20;

// Insurers' sites put blank lines before a PDF, and pad it with zeros or the rest of their page.
const HEAD_BYTES = 64;
const TAIL_BYTES = 32_768;

export const copyFilePath = (type, id) => `${RECORD_TYPES[type].path}/${id}/file`;

const textOf = (bytes) => String.fromCharCode(...bytes);

export const startsAsPdf = (bytes) => /^(\xef\xbb\xbf)?\s*%PDF-\d/.test(textOf(bytes.subarray(0, HEAD_BYTES)));

/** Whether bytes are a PDF that was not cut short, as by a download that broke off. */
export function isWholePdf(bytes) {
  let end = bytes.length;
  while (end > 0 && bytes[end - 1] === 0) end -= 1;
  return startsAsPdf(bytes) && textOf(bytes.subarray(Math.max(0, end - TAIL_BYTES), end)).includes('%%EOF');
}
