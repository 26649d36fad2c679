import { z } from 'zod';
import { requiredText, rule } from '../fields/index.js';
import { searchKey } from '../input/index.js';

export const MAX_LISTED_WORDS = 1000;

// Soft hyphens and zero-width characters would split a word that reads as whole.
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
// Anything but Latin and Indian letters, digits and accents. U+0964 and U+0965 are full stops.
const BETWEEN_WORDS = /[^\u0300-\u036f\u0900-\u0963\u0966-\u0dffa-z0-9]+/i;

/** A text's words, each as its search key, with one space between them. */
const wordsOf = (text) =>
  text.replace(INVISIBLE, '').normalize('NFKD').split(BETWEEN_WORDS).map(searchKey).filter(Boolean).join(' ');

export const wordListSchema = z
  .array(
    requiredText(60).refine(wordsOf, rule('invalid', 'Must have a letter or a digit, in a Latin or Indian script')),
  )
  .max(MAX_LISTED_WORDS);

/** A text holds a word or phrase, whole and whatever its case or accents, when its key holds the word's key. */
export const phraseKey = (text) => ` ${wordsOf(text)} `;
