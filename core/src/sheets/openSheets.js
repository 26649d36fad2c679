import { MAX_SHEET_BYTES } from './rows.js';

const isZip = (bytes) => String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\u0003\u0004';

/**
 * A chosen CSV or Excel file, as its `name` and either its `sheets`, each with its CSV `text`, or a `problem`.
 * @param {{ name: string, size: number, text: () => Promise<string>, bytes: () => Promise<Uint8Array> }} file
 * @param {() => Promise<object>} loadWorkbooks Imports `@pahiya/core/workbooks`, as the caller's bundler wants it done.
 */
export async function openSheets({ name, size, text, bytes }, loadWorkbooks) {
  if (size > MAX_SHEET_BYTES) return { name, problem: 'tooLarge' };
  const content = await bytes();
  if (isZip(content)) return { name, ...(await (await loadWorkbooks()).readWorkbook(content)) };
  try {
    return { name, sheets: [{ text: await text() }] };
  } catch {
    // iOS refuses to read as text what is not.
    return { name, problem: 'notText' };
  }
}
