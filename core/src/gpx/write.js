import { escapeHtml } from '../html/index.js';
import { decodeRoute, isPosition, meterOf, pointsWithin, trailOf } from '../trips/index.js';

// XML has no way to write these two characters.
const element = (name, text) => (text ? `<${name}>${escapeHtml(text.replace(/[\ufffe\uffff]/g, ''))}</${name}>` : '');
const position = ({ lat, lng }) => `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;

const waypoint = (place) =>
  `<wpt ${position(place)}>${element('name', place.name)}${element('desc', place.note)}${element('type', place.category)}</wpt>\n`;

const trackPoint = (point, { isUntimed }) =>
  `<trkpt ${position(point)}>${element('time', !isUntimed && point.ts && new Date(point.ts).toISOString())}</trkpt>\n`;

/** GPX 1.1. `lines` are lists of points, one for each stretch between pauses. */
function gpxOf(trip, lines, places) {
  const parts = [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    '<gpx version="1.1" creator="Pahiya" xmlns="http://www.topografix.com/GPX/1/1">\n',
    ...places.map(waypoint),
    `<trk>${element('name', trip.title || trip.date)}${element('desc', trip.notes)}\n`,
  ];
  for (const line of lines) parts.push(`<trkseg>\n${line.map((point) => trackPoint(point, trip)).join('')}</trkseg>\n`);
  return `${parts.join('')}</trk>\n</gpx>\n`;
}

/** A trip whose points never reached the server still has its simplified line. */
function linesOf(trip, points) {
  const lines = [];
  for (const point of trailOf(meterOf(pointsWithin(points, trip)))) {
    if (lines.length && lines.at(-1)[0].segment === point.segment) lines.at(-1).push(point);
    else lines.push([point]);
  }
  return lines.length ? lines : decodeRoute(trip.route);
}

/** A trip's route and places as GPX, or null if it has neither. */
export function writeGpx(trip, points, places) {
  const lines = linesOf(trip, points);
  const waypoints = places.filter(isPosition);
  return lines.length + waypoints.length ? gpxOf(trip, lines, waypoints) : null;
}
