// A link stops at an "@" in its host, so one that reads as a trusted site cannot lead to another.
const LINK = /(https:\/\/[a-z0-9-]+(?:\.[a-z0-9-]+)+(?::\d+)?(?:[/?#](?:[^\s<>"()]|\([^\s<>"()]*\))*)?)/i;
const PUNCTUATION = `.,;:!?'’”।]}`;

/**
 * A text in parts, with each https link as one. The punctuation of the sentence around a link is no part of it.
 * @returns {{ text: string, url?: string }[]}
 */
export function splitLinks(whole) {
  const parts = whole.split(LINK).flatMap((text, index) => {
    if (index % 2 === 0) return { text };
    let end = text.length;
    while (PUNCTUATION.includes(text[end - 1])) end -= 1;
    const link = text.slice(0, end);
    // A keyboard starts a sentence with "Https", which Android would not open.
    return [{ text: link, url: link.replace(/^https/i, 'https') }, { text: text.slice(end) }];
  });
  return parts.filter(({ text }) => text);
}
