const twoDigits = (value) => String(value).padStart(2, '0');

/** 58:12, or 3:05:09. */
export function stopwatch(seconds) {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** An estimate is not good to the paisa, so it shows in whole rupees. */
export const roughInr = (format, rupees) => format.inr(rupees === null ? null : Math.round(rupees));

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
