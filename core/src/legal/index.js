// The terms and the privacy notice, for the app and the public pages alike. They load before sign-in.
import { readEmail, readPhone } from '../input/index.js';
import en from './en.js';
import hi from './hi.js';

const WORDS = { en, hi };

export const LEGAL_NAMES = ['terms', 'privacy'];

export const legalTitle = (name, language) => WORDS[language][name].title;

function contactSection(words, setup) {
  const { operatorName, grievanceContact } = setup ?? {};
  const paragraphs = [
    operatorName && words.operator(operatorName),
    grievanceContact && words.grievance(grievanceContact),
    !setup && words.offline,
    words.reporting,
  ];
  return { heading: words.heading, paragraphs: paragraphs.filter(Boolean) };
}

/** A document as plain text. `setup` says who runs the server, and is null while that is not known. */
export function legalDocument(name, language, setup) {
  const { [name]: document, contact, updated } = WORDS[language];
  const sections = document.sections.map(([heading, ...paragraphs]) => ({ heading, paragraphs }));
  return { ...document, updated, sections: [...sections, contactSection(contact, setup)] };
}

/** The address that reaches a contact written as free text, such as "A. Rao, help@example.in", or null. */
export function contactLink(contact) {
  const words = contact.split(/[\s,;<>()]+/).map((word) => word.replace(/^mailto:|\.$/g, ''));
  const email = words.map((word) => readEmail(word).value).find(Boolean);
  if (email) return `mailto:${email}`;
  const phone = (contact.match(/\+?\d[\d -]*/g) ?? []).map((digits) => readPhone(digits).value).find(Boolean);
  return words.find((word) => word.startsWith('https://')) ?? (phone ? `tel:${phone}` : null);
}
