const trackPoint = ({ lat, lng, ts }) =>
  `<trkpt lat="${lat}" lon="${lng}"><ele>560</ele>${ts ? `<time>${new Date(ts).toISOString()}</time>` : ''}</trkpt>`;

/** A GPX file with one track for each list of points, and `before` them any other elements. */
export const gpxFile = (tracks, before = '') =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${before}${tracks
    .map((points) => `<trk><trkseg>\n${points.map(trackPoint).join('\n')}</trkseg></trk>`)
    .join('')}</gpx>\n`;
