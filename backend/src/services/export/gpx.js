import { escapeHtml } from '@pahiya/core/html';
import { inTurns } from '../inTurns.js';

// XML has no way to write these two characters.
const element = (name, text) => (text ? `<${name}>${escapeHtml(text.replace(/[\ufffe\uffff]/g, ''))}</${name}>` : '');
const position = ({ lat, lng }) => `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;

const waypoint = (place) =>
  `<wpt ${position(place)}>${element('name', place.name)}${element('desc', place.note)}${element('type', place.category)}</wpt>\n`;

const trackPoint = (point) =>
  `<trkpt ${position(point)}>${element('time', point.ts && new Date(point.ts).toISOString())}</trkpt>\n`;

/** GPX 1.1. `lines` are lists of points, one for each stretch between pauses. */
export async function gpxOf(trip, lines, places) {
  const parts = [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<gpx version="1.1" creator="Pahiya" xmlns="http://www.topografix.com/GPX/1/1">\n',
    ...places.map(waypoint),
    `<trk>${element('name', trip.title || trip.date)}${element('desc', trip.notes)}\n`,
  ];
  for (const line of lines) {
    parts.push('<trkseg>\n');
    for await (const points of inTurns(line)) parts.push(points.map(trackPoint).join(''));
    parts.push('</trkseg>\n');
  }
  return `${parts.join('')}</trk>\n</gpx>\n`;
}
