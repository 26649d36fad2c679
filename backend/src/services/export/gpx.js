import { escapeHtml } from '@pahiya/core/html';

const POINTS_PER_CHUNK = 1000;

// XML has no way to write these two characters.
const element = (name, text) => (text ? `<${name}>${escapeHtml(text.replace(/[\ufffe\uffff]/g, ''))}</${name}>` : '');
const position = ({ lat, lng }) => `lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"`;

const waypoint = (place) =>
  `<wpt ${position(place)}>${element('name', place.name)}${element('desc', place.note)}${element('type', place.category)}</wpt>\n`;

const trackPoint = (point) =>
  `<trkpt ${position(point)}>${element('time', point.ts && new Date(point.ts).toISOString())}</trkpt>\n`;

/** GPX 1.1, in pieces. `lines` are lists of points, one for each stretch between pauses. */
export function* gpxOf(trip, lines, places) {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n';
  yield '<gpx version="1.1" creator="Pahiya" xmlns="http://www.topografix.com/GPX/1/1">\n';
  yield* places.map(waypoint);
  yield `<trk>${element('name', trip.title || trip.date)}${element('desc', trip.notes)}\n`;
  for (const points of lines) {
    yield '<trkseg>\n';
    for (let start = 0; start < points.length; start += POINTS_PER_CHUNK) {
      yield points
        .slice(start, start + POINTS_PER_CHUNK)
        .map(trackPoint)
        .join('');
    }
    yield '</trkseg>\n';
  }
  yield '</trk>\n</gpx>\n';
}
