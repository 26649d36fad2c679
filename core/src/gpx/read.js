import { Parser } from 'saxen';
import { isPosition } from '../trips/index.js';
import { inSlices } from './inSlices.js';

export const MAX_GPX_BYTES = 20 * 1024 * 1024;
const SLICE_CHARACTERS = 100_000;

/** Early releases of OpenTracks mark a pause with a point at this latitude. */
const OPENTRACKS_PAUSE_LAT = 100;
const POINT_TAGS = ['trkpt', 'rtept', 'wpt'];
const TEXT_TAGS = ['name', 'desc', 'cmt', 'type', 'sym', 'time'];
const TIME = /^(20\d\d-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(\.\d+)?(?:Z|([+-]\d\d):?(\d\d)?)?$/;

/**
 * @typedef {object} Gpx
 * @property {string} [name]
 * @property {string} [notes]
 * @property {{ lat: number, lng: number, ts: number }[][]} lines `ts` is NaN where the file gives no believable time.
 * @property {{ lat: number, lng: number, ts: number, name?: string, note?: string, kind: string }[]} waypoints
 */

/** GPX times are UTC unless they say otherwise. A device with no clock writes 1970 or 1989, which is no time. */
function timeOf(text = '') {
  const [, day, time, fraction = 0, hours = '+00', minutes = '00'] = TIME.exec(text) ?? [];
  return day ? Date.parse(`${day}T${time}${hours}:${minutes}`) + Math.round(fraction * 1000) : NaN;
}

const degreesOf = (text) => (text?.trim() ? Number(text) : NaN);
const withoutPrefix = (tag) => tag.slice(tag.indexOf(':') + 1);

/** Streams through the text, since a tree of a long ride would not fit a cheap phone's memory. */
async function collect(text, found, onProgress) {
  const parser = new Parser();
  const open = [];
  let line = [];

  function endLine(lines) {
    if (line.length) lines.push(line);
    line = [];
  }

  function closePoint({ tag, attributes, time, name, desc, cmt, type, sym }) {
    const point = { lat: degreesOf(attributes.lat), lng: degreesOf(attributes.lon), ts: timeOf(time) };
    if (point.lat === OPENTRACKS_PAUSE_LAT) endLine(found.tracks);
    if (!isPosition(point)) return;
    if (tag === 'wpt') found.waypoints.push({ ...point, name, note: desc || cmt, kind: `${type} ${sym}` });
    else line.push(point);
  }

  function addText(words) {
    const element = open.at(-1);
    if (TEXT_TAGS.includes(element?.tag)) element.text += words;
  }

  parser.on('openTag', (name, attributesOf) => {
    const tag = withoutPrefix(name);
    found.root ??= tag;
    if (found.root !== 'gpx') throw new Error('Not GPX');
    open.push({ tag, text: '', attributes: POINT_TAGS.includes(tag) && attributesOf() });
  });
  parser.on('text', (words, decode) => addText(decode(words)));
  parser.on('cdata', addText);
  parser.on('closeTag', () => {
    const element = open.pop();
    const { tag } = element;
    if (TEXT_TAGS.includes(tag)) open.at(-1)[tag] = element.text.trim();
    if (POINT_TAGS.includes(tag)) closePoint(element);
    if (['trk', 'rte', 'metadata'].includes(tag)) found[tag] ??= element;
    if (tag === 'trkseg') endLine(found.tracks);
    if (tag === 'rte') endLine(found.routes);
  });
  await inSlices(text.trim(), { size: SLICE_CHARACTERS, onProgress }, (slice) => parser.write(slice));
  parser.end();
  if (open.length) throw new Error('The file ends early');
}

/**
 * The tracks of a GPX 1.0 or 1.1 file, or its planned routes if it has no track.
 * @returns {Promise<Gpx | { problem: 'notGpx' | 'damaged' | 'noTrack' }>}
 */
export async function readGpx(text, onProgress) {
  const found = { tracks: [], routes: [], waypoints: [] };
  try {
    await collect(text, found, onProgress);
  } catch {
    if (found.root === 'gpx') return { problem: 'damaged' };
  }
  if (found.root !== 'gpx') return { problem: 'notGpx' };
  const { tracks, routes, waypoints, metadata } = found;
  const lines = tracks.length ? tracks : routes;
  if (!lines.length) return { problem: 'noTrack' };
  const first = found.trk ?? found.rte;
  return { name: first?.name || metadata?.name, notes: first?.desc || metadata?.desc, lines, waypoints };
}
