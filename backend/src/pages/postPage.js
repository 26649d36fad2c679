// What a post's public link opens.
import { indiaDay } from '@pahiya/core/dates';
import { escapeHtml } from '@pahiya/core/html';
import { formatNumber } from '@pahiya/core/money';
import { PREVIEW_SIZE } from '../services/postLinks/visits.js';
import { translator } from '../translate.js';
import { BRAND, paragraphs, publicPage } from './publicPage.js';
import { routeSvg } from './routeSvg.js';

const STYLE = `
  h1 { margin: 16px 0 0; font-size: 24px }
  article, aside { display: grid; gap: 12px; margin: 16px 0 8px; padding: 16px; border: 1.5px solid var(--line);
    border-radius: 20px; background: var(--card) }
  article p, aside p, aside h2 { margin: 0 }
  .text { font-size: 18px; white-space: pre-wrap }
  .photos { display: grid; grid-template-columns: 1fr 1fr; gap: 8px }
  .photos img { width: 100%; height: auto; max-height: 80vh; border-radius: 14px; background: var(--line); object-fit: cover }
  .wide { grid-column: span 2 }
  .square img { aspect-ratio: 1 }
  .story { padding: 16px; border-radius: 14px; background: ${BRAND.ink}; color: ${BRAND.cream};
    outline: 1.5px solid var(--line); --quiet: #a9adb6 }
  .story strong { display: block; font-size: 34px; line-height: 1.3 }
  .story svg, .story small { display: block }
  .story ul { margin: 0 0 8px; padding-left: 20px }
  .action { justify-content: center; min-height: 52px; border-radius: 14px; background: ${BRAND.orange}; color: ${BRAND.ink} }`;

const HEAD = `<meta name="robots" content="noindex, nofollow"><style>${STYLE}</style>`;
const ROUTE_SIZE = { width: 400, height: 280 };
const EXCERPT_LENGTH = 160;

function excerptOf(text) {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= EXCERPT_LENGTH) return line;
  return `${line.slice(0, new Intl.Segmenter().segment(line).containing(EXCERPT_LENGTH).index)}…`;
}

/** A story's main figure, then its others. */
function figuresOf(t, { distanceKm, movingSeconds, places }) {
  const minutes = Math.round(movingSeconds / 60);
  const duration = { hours: Math.floor(minutes / 60), minutes: minutes % 60 };
  return [
    distanceKm ? `${formatNumber(distanceKm, distanceKm < 100 ? 1 : 0)} ${t('units.km')}` : t('community:story.short'),
    minutes && t(duration.hours ? 'postLinks:page.hours' : 'calendar.minutes', duration),
    places.length && t('community:story.places', { count: places.length }),
  ].filter(Boolean);
}

function storyCard(t, story) {
  const [distance, ...others] = figuresOf(t, story);
  const places = story.places.map(({ name }) => `<li>${escapeHtml(name)}</li>`).join('');
  const route = () =>
    `${routeSvg(story, ROUTE_SIZE)}${places && `<ul>${places}</ul>`}<small>${t('community:story.trimmed')}</small>`;
  return `<section class="story">
    <small>${t('community:kinds.tripStory')}</small><strong>${distance}</strong><p>${others.join(' · ')}</p>
    ${story.route ? route() : ''}
  </section>`;
}

function gallery(t, photos, path) {
  const tiles = photos.map(({ id, width, height }, index) => {
    const url = `${path}/photos/${id}`;
    // The rest go in pairs, so one that is left over takes a whole row too.
    const isWide = index === 0 || (index === photos.length - 1 && index % 2 === 1);
    const source = `src="${url}?size=${isWide ? 'display' : 'thumb'}" loading="${index ? 'lazy' : 'eager'}"`;
    const alt = t('postLinks:page.photo', { number: index + 1 });
    return `<a href="${url}" class="${isWide ? 'wide' : 'square'}"><img ${source} width="${width}" height="${height}" alt="${alt}"></a>`;
  });
  return `<div class="photos">${tiles.join('')}</div>`;
}

const invitation = (t, href, label) =>
  `<aside><h2>${t('postLinks:page.invite')}</h2><p>${t('postLinks:page.about')}</p><a class="action" href="${href}">${label}</a></aside>`;

/** The Open Graph tags that chat apps make their preview from. */
function previewTags(t, { text, story, photos }, { title, origin, path }) {
  const hasPicture = photos.length || story?.route;
  const picture = hasPicture
    ? { image: `${origin}${path}/preview.jpg`, 'image:width': PREVIEW_SIZE.width, 'image:height': PREVIEW_SIZE.height }
    : { image: `${origin}/app/icons/192.png` };
  const description = excerptOf([story && figuresOf(t, story)[0], text].filter(Boolean).join(' · '));
  const tags = { type: 'article', site_name: t('appName'), url: origin + path, title, description, ...picture };
  return [
    ...Object.entries(tags).map(([name, value]) => `<meta property="og:${name}" content="${escapeHtml(value)}">`),
    `<meta name="twitter:card" content="${hasPicture ? 'summary_large_image' : 'summary'}">`,
  ].join('\n');
}

export function postPage(language, post, { origin, code }) {
  const t = translator(language);
  const { author, text, story, photos } = post;
  const path = `/p/${code}`;
  const title = t(story ? 'postLinks:page.tripBy' : 'postLinks:page.by', {
    name: author.displayName ?? `@${author.handle}`,
  });
  const day = indiaDay(post.createdAt);
  const date = new Date(day).toLocaleDateString(`${language}-IN`, { dateStyle: 'long', timeZone: 'UTC' });
  const content = [
    text && `<p class="text" dir="auto">${escapeHtml(text)}</p>`,
    story && storyCard(t, story),
    photos.length && gallery(t, photos, path),
  ].filter(Boolean);
  const body = `<small>@${escapeHtml(author.handle)} · <time datetime="${day}">${date}</time></small>
    <article>${content.join('') || paragraphs([t('community:post.emptied')])}</article>
    ${invitation(t, `/app/posts/${post.id}`, t('postLinks:page.open'))}
    <a href="/app/report/${code}">${t('postLinks:page.report')}</a>`;
  return publicPage({ language, path, title, body, head: previewTags(t, post, { title, origin, path }) + HEAD });
}

/** The same for a link that never was as for one that died, so that it tells nothing about the post or its author. */
export function noPostPage(language, problem) {
  const t = translator(language);
  const { title, message } = t(problem === 'notFound' ? 'postLinks:page.gone' : 'postLinks:page.busy', {
    returnObjects: true,
  });
  const body = paragraphs([message]) + invitation(t, '/app/', t('postLinks:page.openApp'));
  return publicPage({ language, path: '', title, body, head: HEAD });
}
