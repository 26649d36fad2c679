// The demo's photos, drawn as SVG around the app's own vehicle drawings.
import { readFile } from 'node:fs/promises';
import { formatInr, sumInr } from '@pahiya/core/money';
import sharp from 'sharp';

// The app's workspace does not declare its files to be ES modules, so Node is handed this one as text.
const drawings = await readFile(new URL('../../mobile-app/src/theme/vehicleDrawings.js', import.meta.url), 'base64');
const { VEHICLE_DRAWINGS } = await import(`data:text/javascript;base64,${drawings}`);

const LIGHTS = {
  dawn: { sky: ['#f58f6b', '#ffe6b3'], sun: '#fff8e1', hills: ['#e9a68c', '#bd7f84', '#7f5f7c'], land: '#54476b' },
  monsoon: { sky: ['#7fa9b5', '#e6f1e9'], sun: '#f4faf4', hills: ['#a5c9b8', '#6fae8e', '#3f8c6a'], land: '#276a52' },
  noon: { sky: ['#58aee8', '#e0f3ff'], sun: '#fffbe0', hills: ['#b5d3df', '#c9c98f', '#b0ad5e'], land: '#6d8a45' },
  dusk: { sky: ['#40357d', '#ff9e6d'], sun: '#ffe29a', hills: ['#c9708a', '#8b4f85', '#533a70'], land: '#332a55' },
  desert: { sky: ['#f6b352', '#fff1d0'], sun: '#ffffff', hills: ['#f0c088', '#e19d5f', '#c4763f'], land: '#8f4f2c' },
};

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');
const dashed = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

function vehicleAt(type, x, y, scale) {
  const shapes = VEHICLE_DRAWINGS[type].map(([tag, props]) => {
    const attributes = Object.entries(props).map(([name, value]) => `${dashed(name)}="${value}"`);
    return `<${tag} ${attributes.join(' ')}/>`;
  });
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

function ridge(fill, depth, seed) {
  const wave = (step, length, size) => Math.sin(step / length + seed * (depth + 1.7) * length) * size;
  const heightAt = (step) => 400 + depth * 85 + wave(step, 9, 55) + wave(step, 3.7, 24) + wave(step, 1.3, 6);
  return `<path d="M0 900${repeat(61, (step) => `L${step * 20} ${heightAt(step)}`)}V900z" fill="${fill}"/>`;
}

function tree(x, size, fill) {
  const crown = '<circle cy="-95" r="44"/><circle cx="-40" cy="-72" r="32"/><circle cx="42" cy="-70" r="34"/>';
  return `<g transform="translate(${x} 655) scale(${size})" fill="${fill}">${crown}<path d="M-6 0v-70h12V0z"/></g>`;
}

function render(content, width = 1200, height = 900) {
  const frame = `width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

/** A vehicle of a `type` on a hill road, in one of the LIGHTS. `seed` shapes the land. */
export function roadPicture(type, light, seed = 1) {
  const { sky, sun, hills, land } = LIGHTS[light];
  const sunAt = `cx="${300 + ((seed * 370) % 620)}" cy="290" fill="${sun}"`;
  return render(`
    <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    ${repeat(3, (ring) => `<circle ${sunAt} r="${72 + ring * 52}" opacity="${ring ? 0.18 : 1}"/>`)}
    ${repeat(4, (cloud) => `<path d="M${(seed * 190 + cloud * 330) % 1100} ${90 + ((cloud * 67) % 150)}h150m-100-22h60" stroke="#fff" stroke-width="30" opacity="0.3"/>`)}
    ${hills.map((fill, depth) => ridge(fill, depth, seed)).join('')}
    ${[70, 200, 1020, 1140].map((x, index) => tree(x, 0.8 + ((seed + index) % 3) * 0.3, land)).join('')}
    <rect y="645" width="1200" height="255" fill="${land}"/>
    <rect y="680" width="1200" height="190" fill="#7b7d88"/>
    <path d="M20 822H1200" stroke="#f6f4ef" stroke-width="8" stroke-dasharray="90 70"/>
    <path d="M940 690v-50h52v50z" fill="#f6f4ef"/><path d="M940 640a26 26 0 0 1 52 0z" fill="#ffc93c"/>
    ${vehicleAt(type, 300, 425, 3)}`);
}

/** A vehicle under a workshop's lamp. `focus` is the `[x, y]` of its drawing to come close to. */
export function workshopPicture(type, wall, focus) {
  const [x, y] = focus ? [220 + focus[0] * 3.8, 340 + focus[1] * 3.8] : [600, 450];
  return render(`<g transform="translate(600 450) scale(${focus ? 2 : 1}) translate(${-x} ${-y})">
    <rect width="1200" height="900" fill="${wall}"/>
    <rect x="250" y="190" width="700" height="480" fill="#d9d6cc"/>
    ${repeat(12, (slat) => `<path d="M252 ${210 + slat * 40}H948" stroke="#bdb9ad" stroke-width="4"/>`)}
    <rect y="660" width="1200" height="240" fill="#9a968c"/>
    <path d="M40 330H210" stroke="#1a1c20" stroke-width="10"/>
    ${['#ffc93c', '#e0453f', '#f6f4ef'].map((fill, can) => `<rect x="${52 + can * 52}" y="${255 + can * 10}" width="40" height="${70 - can * 10}" rx="6" fill="${fill}"/>`).join('')}
    ${repeat(4, (tyre) => `<rect x="1010" y="${650 - tyre * 48}" width="160" height="44" rx="20" fill="#2b2f38"/>`)}
    <path d="M550 130h100l400 640H150z" fill="#fff6cf" opacity="0.25"/>
    <path d="M596 0h8v80q56 4 62 52H534q6-48 62-52z" fill="#1a1c20"/>
    ${vehicleAt(type, 220, 340, 3.8)}</g>`);
}

/** A shop's bill on a table. `items` are `[name, rupees]`. */
export function billPicture(shop, items) {
  const rows = [...items, ['TOTAL', sumInr(items, ([, rupees]) => rupees)]].map(([name, rupees], index) => {
    const y = 440 + index * 90;
    return `<text x="200" y="${y}">${name}</text><text x="700" y="${y}" text-anchor="end">${formatInr(rupees)}</text>`;
  });
  const bill = `
    <rect width="900" height="1200" fill="#8a6244"/>
    <g transform="rotate(-3 450 600)" font-family="monospace" font-size="34" fill="#2b2f38">
      <path d="M150 130h600v900${repeat(15, () => 'l-20 20l-20-20')}z" fill="#fbfaf5"/>
      <text x="450" y="260" font-size="44" font-weight="bold" text-anchor="middle">${shop}</text>
      <path d="M200 330H700" stroke="#2b2f38" stroke-width="3" stroke-dasharray="10 12"/>
      ${rows.join('')}
      <text x="450" y="940" text-anchor="middle">Thank you</text>
    </g>`;
  return render(bill, 900, 1200);
}
