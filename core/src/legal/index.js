// The terms and the privacy notice, for the app and the public pages alike. Each language has them in its legal.js.
import { readEmail, readPhone } from '../input/index.js';

export const LEGAL_NAMES = ['terms', 'privacy'];

function contactSection(t, setup) {
  const { operatorName, grievanceContact } = setup ?? {};
  const paragraphs = [
    operatorName && t('legal:contact.operator', { name: operatorName }),
    grievanceContact && t('legal:contact.grievance', { contact: grievanceContact }),
    !setup && t('legal:contact.offline'),
    t('legal:contact.reporting'),
  ];
  return { heading: t('legal:contact.heading'), paragraphs: paragraphs.filter(Boolean) };
}

/** A document as plain text, through i18next's `t`. `setup` says who runs the server, and is null while unknown. */
export function legalDocument(name, t, setup) {
  const document = t(`legal:${name}`, { returnObjects: true });
  const sections = document.sections.map(([heading, ...paragraphs]) => ({ heading, paragraphs }));
  return { ...document, updated: t('legal:updated'), sections: [...sections, contactSection(t, setup)] };
}

/** The address that reaches a contact written as free text, such as "A. Rao, help@example.in", or null. */
export function contactLink(contact) {
  const words = contact.split(/[\s,;<>()]+/).map((word) => word.replace(/^mailto:|\.$/g, ''));
  const email = words.map((word) => readEmail(word).value).find(Boolean);
  if (email) return `mailto:${email}`;
  const phone = (contact.match(/\+?\d[\d -]*/g) ?? []).map((digits) => readPhone(digits).value).find(Boolean);
  return words.find((word) => word.startsWith('https://')) ?? (phone ? `tel:${phone}` : null);
}
