/**
 * Lets every screen share one result of `work(source, ...rest)`. `source` is an object that never changes, such as the
 * tables, and the result lasts as long as it does. The rest are strings.
 */
export function memoize(work) {
  const resultsBySource = new WeakMap();
  return (source, ...rest) => {
    if (!resultsBySource.has(source)) resultsBySource.set(source, new Map());
    const results = resultsBySource.get(source);
    const key = rest.join();
    if (!results.has(key)) results.set(key, work(source, ...rest));
    return results.get(key);
  };
}
