import { amountIn, isCode } from './parts.js';

const LONGEST_MESSAGE = 1000;
// How a chat app heads each message that is copied from it.
const CHAT_STAMP = /^\[[\d/.,: -]+([ap]m)?[\d/., ]*\][^:]{1,40}:\s*/i;
// A line such as "Toll Paid!" or "VM-HDFCBK" opens the message below it.
const OPENING = /^(\D{1,30}[!:]|[a-z]{2}-[a-z]{6}(-[a-z])?|dear \D{1,20}|spent|debit(ed)?)$/i;
const CARRIES_ON = /^([a-z]|(To|At|On|From|For|Via|Info|Ref|UPI|Av[a-z]*|Bal[a-z]*|Not|If|Call|SMS|Never|Do)\b)/;
const WORDS_OF_A_MESSAGE = 7;

const isSentence = (line) => line.split(/\s+/, WORDS_OF_A_MESSAGE).length === WORDS_OF_A_MESSAGE;

/** A message has one amount, and runs on only where its next line reads as a continuation. */
function startsAnother(lines, line) {
  const text = lines.join('\n');
  if (text.length > LONGEST_MESSAGE) return true;
  if (amountIn(line) && (amountIn(text) || (isCode(text) && !CARRIES_ON.test(line)))) return true;
  return lines.some(isSentence) && isSentence(line) && !CARRIES_ON.test(line);
}

/** The messages in pasted text, as `{ line, text }`, with or without blank lines between them. */
export function splitMessages(pasted) {
  const messages = [];
  let current = null;
  for (const [index, typed] of pasted.split(/\r\n?|\n/).entries()) {
    const line = typed.trim().slice(0, LONGEST_MESSAGE).replace(CHAT_STAMP, '');
    if (!line || CHAT_STAMP.test(typed)) current = null;
    if (!line) continue;
    if (!current || startsAnother(current.lines, line)) {
      const lines = [];
      while (current?.lines.length > 1 && OPENING.test(current.lines.at(-1))) lines.unshift(current.lines.pop());
      current = { line: index + 1 - lines.length, lines };
      messages.push(current);
    }
    current.lines.push(line);
  }
  return messages.map(({ line, lines }) => ({ line, text: lines.join('\n') }));
}
