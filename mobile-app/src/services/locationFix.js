/** A fix from a position, which phones and browsers give in the same shape. iOS marks an invalid one with an accuracy below 0. */
export const fixOf = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  ts: timestamp,
  accuracyM: coords.accuracy < 0 ? Infinity : coords.accuracy,
});
