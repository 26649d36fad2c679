import { formatInr, sumInr } from '../money/index.js';

/** "₹900 – ₹2,400", or one figure when the two are the same. */
export const formatPriceRange = ({ priceMinInr, priceMaxInr }) =>
  [...new Set([priceMinInr, priceMaxInr])].map(formatInr).join(' – ');

/** What some mods would cost together, and the `count` of those added up. Retired ones have no price any more. */
export function totalPriceRange(mods) {
  const listed = mods.filter(({ active }) => active);
  return {
    count: listed.length,
    priceMinInr: sumInr(listed, (mod) => mod.priceMinInr),
    priceMaxInr: sumInr(listed, (mod) => mod.priceMaxInr),
  };
}
