// Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam: each has its zero at U+…6.
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const PLAIN = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED = /^-?[1-9]\d{0,2}([, ]\d{2,3})*[, ]\d{3}(\.\d*)?$/;

/** Typed or pasted text with ASCII digits, ordinary spaces and no invisible marks. */
export const plainText = (text) =>
  text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) - 6) % 16))
    .trim();

export function readNumber(text) {
  const typed = plainText(text);
  if (PLAIN.test(typed) || GROUPED.test(typed)) return { value: Number(typed.replace(/[, ]/g, '')) };
  // "15,65" could be 15.65 or 1,565, so it is never guessed.
  return { problem: /^-?[\d.]*,[\d.,]*$/.test(typed) ? 'strayComma' : 'notANumber' };
}

export const readAmount = (text) =>
  readNumber(
    plainText(text)
      .replace(/^(-?)\s*(₹|rs\.?|inr|रु\.?|रू\.?|ரூ\.?)\s*/i, '$1')
      .replace(/(\/[-=]|₹|rs\.?|inr|rupees?|र[ुू]प(ये|ए|या)|रु\.?|ரூ(பாய்|\.)?)$/i, ''),
  );
