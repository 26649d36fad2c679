/**
 * Works through a long text or list a slice at a time. Between slices it awaits `onProgress(share)`, which lets a screen
 * draw and take taps.
 */
export async function inSlices(whole, { size, onProgress }, work) {
  for (let from = 0; from < whole.length; from += size) {
    if (from) await onProgress?.(from / whole.length);
    work(whole.slice(from, from + size));
  }
}
