import { decodeRoute } from '@pahiya/core/trips';
import { fitRoute } from '@pahiya/core/trips/drawing';
import { BRAND } from './publicPage.js';

/** A story's route and places on a dark ground. It has no text, since a server may have no fonts to draw that with. */
export function routeSvg({ route, places }, { width, height }) {
  const lines = decodeRoute(route);
  const stroke = width / 100;
  const { pathOf, pixelOf } = fitRoute([...lines.flat(), ...places], { width, height }, 5 * stroke);
  const dots = places
    .map(pixelOf)
    .map(({ x, y }) => `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${1.5 * stroke}" fill="${BRAND.cream}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" aria-hidden="true">
    <rect width="100%" height="100%" fill="${BRAND.ink}"/>
    <path d="${pathOf(lines)}" fill="none" stroke="${BRAND.orange}" stroke-width="${stroke}" stroke-linecap="round"
      stroke-linejoin="round"/>${dots.join('')}</svg>`;
}
