import { boundsOf, flatMapAround } from '../index.js';

const SMALLEST_VIEW_M = 200;

/** Fits positions into a frame. Gives `pixelOf(position)`, `pathOf(lines)` for SVG, and the scale. */
export function fitRoute(positions, { width, height }, margin) {
  const { centre, northEast } = boundsOf(positions);
  const flatten = flatMapAround(centre);
  const [across, down] = flatten(northEast).map((half) => Math.max(SMALLEST_VIEW_M, 2 * half));
  const metresPerPixel = Math.max(across / (width - 2 * margin), down / (height - 2 * margin));

  function pixelOf(position) {
    const [east, north] = flatten(position);
    return { x: width / 2 + east / metresPerPixel, y: height / 2 - north / metresPerPixel };
  }
  const pairOf = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  const pathOf = (lines) => lines.map((line) => `M${[line[0], ...line].map(pixelOf).map(pairOf).join('L')}`).join('');
  return { pixelOf, pathOf, metresPerPixel };
}
