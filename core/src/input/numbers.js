// Devanagari, Bengali, Gurmukhi, Gujarati, Odia, Tamil, Telugu, Kannada and Malayalam: each has its zero at U+…6.
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const LONGEST_AMOUNT = 60;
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

const SCALES = [
  [1e7, /^(crores?|cr|करोड\u093c?|கோடி)$/i],
  [1e5, /^(la(kh?|ck?)s?|लाख|இ?லட்சம்)$/i],
  [1e3, /^(k|thousand|ha[zj]aa?r|हज\u093c?ार|ஆயிரம்)$/i],
];

/** "85k", "4.5 lakh" or "4 लाख 50 हज़ार". Each part must be smaller than one of the unit before it. */
function readScaled(text) {
  let value = 0;
  let limit = Infinity;
  for (const part of text.match(/[\d.,]*[^\d]*/g).filter(Boolean)) {
    const [, digits, word] = /^([\d.,]*)\s*([^]*?)[\s.,]*$/.exec(part);
    const read = readNumber(digits);
    if (read.problem) return read;
    if (/^l$/i.test(word)) return { problem: 'lakhOrLitres' };
    const scale = word ? SCALES.find(([, names]) => names.test(word))?.[0] : 1;
    if (!(read.value * scale < limit)) return { problem: 'notANumber' };
    // People say "4 lakh 50" for 4,50,000.
    if (!word && read.value < Math.max(100, limit / 100)) return { problem: 'bareRemainder' };
    value += read.value * scale;
    limit = scale;
  }
  return { value: Number(value.toPrecision(15)) };
}

export function readAmount(text) {
  const typed = plainText(text);
  const figure = typed
    .replace(/^(-?)\s*(₹|rs\.?|inr|रु\.?|रू\.?|ரூ\.?)\s*/i, '$1')
    .replace(/(\/[-=]|₹|rs\.?|inr|rupees?|र[ुू]प(ये|ए|या)|रु\.?|ரூ(பாய்|\.)?)$/i, '');
  if (figure.length > LONGEST_AMOUNT || !/^\.?\d[\d., ]*[^\d., ]/.test(figure)) return readNumber(figure);
  // Beside a rupee sign, L cannot be litres.
  return readScaled(figure === typed ? figure : figure.replace(/(\d ?)l\b/i, '$1lakh'));
}
