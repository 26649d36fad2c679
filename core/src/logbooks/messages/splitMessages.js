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
function startsAnother(lines, line, followsGap) {
  const text = lines.join('\n');
  if (text.length > LONGEST_MESSAGE) return true;
  if (amountIn(line) && (amountIn(text) || (isCode(text) && !CARRIES_ON.test(line)))) return true;
  const isApart = followsGap ? !lines.every((one) => OPENING.test(one)) : lines.some(isSentence) && isSentence(line);
  return isApart && !(CARRIES_ON.test(line) && !(followsGap && isSentence(line)));
}

/** The messages in pasted text, as `{ line, text }`, with or without blank lines between them. */
export function splitMessages(pasted) {
  const messages = [];
  let current = null;
  const typedLines = pasted.split(/\r\n?|\n/);
  for (const [index, typed] of typedLines.entries()) {
    const line = typed.trim().slice(0, LONGEST_MESSAGE).replace(CHAT_STAMP, '');
    if (!line) continue;
    if (!current || CHAT_STAMP.test(typed) || startsAnother(current.lines, line, !typedLines[index - 1].trim())) {
      const lines = [];
      while (current?.lines.length > 1 && OPENING.test(current.lines.at(-1))) lines.unshift(current.lines.pop());
      current = { line: index + 1 - lines.length, lines };
      messages.push(current);
    }
    current.lines.push(line);
  }
  return messages.map(({ line, lines }) => ({ line, text: lines.join('\n') }));
}
