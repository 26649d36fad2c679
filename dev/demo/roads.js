// Made-up roads around Pune for the demo: rough waypoints, with bends drawn in between. The stops are invented too.
import { haversineKm } from '@pahiya/core/trips';

const FIX_SECONDS = 5;
const HOME = [18.5074, 73.8077];

export const ROADS = {
  lonavala: {
    kmph: 48,
    via: [HOME, [18.56, 73.775], [18.655, 73.735], [18.725, 73.66], [18.758, 73.555], [18.755, 73.41], [18.69, 73.385]],
  },
  mulshi: {
    kmph: 40,
    via: [HOME, [18.51, 73.68], [18.53, 73.6], [18.5, 73.51], [18.6, 73.53], [18.62, 73.64], [18.59, 73.74], HOME],
  },
  sinhagad: { kmph: 32, via: [HOME, [18.478, 73.812], [18.44, 73.772], [18.395, 73.78], [18.366, 73.756]] },
  mahabaleshwar: {
    kmph: 52,
    via: [HOME, [18.44, 73.86], [18.15, 73.98], [18.03, 74.01], [17.95, 73.89], [17.925, 73.8], [17.924, 73.658]],
  },
  toSatara: { kmph: 50, via: [HOME, [18.44, 73.86], [18.15, 73.98], [17.9, 73.97], [17.69, 73.99]] },
  toMahad: {
    kmph: 36,
    via: [
      [17.69, 73.99],
      [17.79, 73.83],
      [17.924, 73.658],
      [17.98, 73.47],
      [18.08, 73.42],
    ],
  },
  toAlibag: {
    kmph: 42,
    via: [
      [18.08, 73.42],
      [18.24, 73.28],
      [18.44, 73.12],
      [18.55, 72.93],
      [18.65, 72.88],
    ],
  },
  office: { kmph: 26, via: [HOME, [18.51, 73.78], [18.56, 73.772], [18.592, 73.757], [18.59, 73.71]] },
  airport: { kmph: 24, via: [HOME, [18.514, 73.84], [18.531, 73.85], [18.545, 73.885], [18.58, 73.908]] },
};

/** A fix every few seconds along a road, from a moment on. */
export function driveAlong({ via, kmph }, startedAt) {
  const corners = via.map(([lat, lng]) => ({ lat, lng }));
  const positions = corners.slice(1).flatMap((to, leg) => {
    const from = corners[leg];
    const [north, east] = [to.lat - from.lat, to.lng - from.lng];
    const length = Math.ceil((haversineKm(from, to) * 3600) / kmph / FIX_SECONDS);
    return Array.from({ length }, (_, step) => {
      const part = step / length;
      const sway = Math.sin(Math.PI * part) * (0.08 * Math.sin(5 * part + leg) + 0.015 * Math.sin(19 * part));
      return { lat: from.lat + north * part + east * sway, lng: from.lng + east * part - north * sway };
    });
  });
  return positions.map((position, index) => ({
    ...position,
    ts: Date.parse(startedAt) + index * FIX_SECONDS * 1000,
    accuracyM: 6,
  }));
}
