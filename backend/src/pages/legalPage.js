import { escapeHtml } from '@pahiya/core/html';
import { legalDocument } from '@pahiya/core/legal';
import { translator } from '../translate.js';
import { paragraphs, publicPage } from './publicPage.js';

export function legalPage(name, language, setup) {
  const { title, summary, sections, updated } = legalDocument(name, translator(language), setup);
  const body = [
    `<p class="summary">${escapeHtml(summary)}</p>`,
    ...sections.map((section) => `<h2>${escapeHtml(section.heading)}</h2>${paragraphs(section.paragraphs)}`),
    `<small>${escapeHtml(updated)}</small>`,
  ];
  return publicPage({ language, path: `/${name}`, title, body: body.join('\n') });
}
