import express from 'express';
import { ApiError, tooLarge } from '../errors.js';

// Schemas check every item of a list before its length, and 2 MB can hold 600,000 of them. So every body is counted
// before it is parsed. The largest sync is well within these.
const MOST = { listItems: 1000, objects: 5000, fields: 50_000, lists: 150_000, depth: 20 };

/** Takes a JSON body's bytes and no more, so that a request that waits for its turn uses none of the heap. */
export const receiveJson = (limit) => express.raw({ type: 'application/json', limit });

function checkCounts(text) {
  const counts = { objects: 0, fields: 0, lists: 0 };
  const outerItems = [];
  let items = 0;
  for (let at = 0; at < text.length; at += 1) {
    const mark = text[at];
    if (mark === '"') {
      do at += text[at] === '\\' ? 2 : 1;
      while (at < text.length && text[at] !== '"');
    } else if (mark === '{' || mark === '[') {
      counts[mark === '{' ? 'objects' : 'lists'] += 1;
      if (outerItems.push(items) > MOST.depth) throw tooLarge(`A body can be at most ${MOST.depth} levels deep.`);
      items = 1;
    } else if (mark === ',') {
      items += 1;
      if (items > MOST.listItems) throw tooLarge(`No list can have more than ${MOST.listItems} items.`);
    } else if (mark === ':') counts.fields += 1;
    else if (mark === '}' || mark === ']') items = outerItems.pop();
  }
  for (const [name, count] of Object.entries(counts)) {
    if (count > MOST[name]) throw tooLarge(`A body can have at most ${MOST[name]} ${name}.`);
  }
}

/** The value in what `receiveJson` took, or undefined if there was no body. */
export function parseJson(bytes) {
  if (!bytes?.length) return undefined;
  const text = new TextDecoder().decode(bytes);
  checkCounts(text);
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError(400, 'invalid', 'The request could not be read.');
  }
}
