import { plainText } from './numbers.js';

/** What is left of a name once case, accents, nuktas, spaces and punctuation are ignored. */
export const searchKey = (text) =>
  plainText(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(/\u093c/g, '')
    .replace(/[^\u0900-\u0dffa-z0-9]/g, '');

/** Whether every word of the query is somewhere in the texts. */
export function matchesQuery(query, ...texts) {
  const haystack = searchKey(texts.filter(Boolean).join(' '));
  return query.split(/\s+/).every((word) => haystack.includes(searchKey(word)));
}

/** A search over a fixed list: exact names first, then beginnings, then the rest, each in the list's order. */
export function nameSearch(items, namesOf) {
  let keys;
  return (query, limit = 6) => {
    keys ??= items.map((item) => namesOf(item).filter(Boolean).map(searchKey));
    const wanted = searchKey(query);
    const ranks = [(key) => key === wanted, (key) => key.startsWith(wanted), (key) => key.includes(wanted)];
    const found = ranks.flatMap((fits) => items.filter((_, index) => keys[index].some(fits)));
    return [...new Set(found)].slice(0, limit);
  };
}
