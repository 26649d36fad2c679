// For a worker thread, since the longest trip takes a second.
import { escapeHtml } from '@pahiya/core/html';
import { decodeRoute, EMPTY_METER, stepMeter, trailOf, unpackPoints } from '@pahiya/core/trips';

const utf8 = new TextEncoder();

// XML has no way to write these two characters.
const element = (name, text) => (text ? `<${name}>${escapeHtml(text.replace(/[\ufffe\uffff]/g, ''))}</${name}>` : '');
const position = ({ lat, lng }) => `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;

const waypoint = (place) =>
  `<wpt ${position(place)}>${element('name', place.name)}${element('desc', place.note)}${element('type', place.category)}</wpt>\n`;

const trackPoint = (point) =>
  `<trkpt ${position(point)}>${element('time', point.ts && new Date(point.ts).toISOString())}</trkpt>\n`;

/** GPX 1.1. `lines` are lists of points, one for each stretch between pauses. */
function gpxOf(trip, lines, places) {
  const parts = [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<gpx version="1.1" creator="Pahiya" xmlns="http://www.topografix.com/GPX/1/1">\n',
    ...places.map(waypoint),
    `<trk>${element('name', trip.title || trip.date)}${element('desc', trip.notes)}\n`,
  ];
  for (const line of lines) parts.push(`<trkseg>\n${line.map(trackPoint).join('')}</trkseg>\n`);
  return `${parts.join('')}</trk>\n</gpx>\n`;
}

/** A trip whose points never reached the server still has its simplified line. */
function linesOf(trip, points) {
  const lines = [];
  for (const point of trailOf(points.reduce(stepMeter, EMPTY_METER))) {
    if (lines.length && lines.at(-1)[0].segment === point.segment) lines.at(-1).push(point);
    else lines.push([point]);
  }
  return lines.length ? lines : decodeRoute(trip.route);
}

/** A trip's points as `json` and its route as `gpx`, in bytes, where it has them. */
export function filesOfTrip({ trip, packed, places }) {
  const points = packed ? unpackPoints(packed) : [];
  const lines = linesOf(trip, points);
  return {
    json: points.length > 0 && utf8.encode(`[${points.map((point) => `\n${JSON.stringify(point)}`)}\n]\n`),
    gpx: lines.length + places.length > 0 && utf8.encode(gpxOf(trip, lines, places)),
  };
}
