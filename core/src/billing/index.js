import { roundTo } from '../money/index.js';

/** Whether an account's premium already lasts as long as a purchase, so that the purchase would add nothing. */
export const premiumCovers = (user, { expiresAt }) =>
  user.isPremium && (!user.premiumUntil || new Date(user.premiumUntil) >= new Date(expiresAt));

const monthlyInr = ({ priceInr, months }) => priceInr / months;

/** How much cheaper by the month an offer is than the dearest of them, in whole percent and never overstated. */
export const percentSaved = (offer, offers) =>
  Math.floor(roundTo(100 * (1 - monthlyInr(offer) / Math.max(...offers.map(monthlyInr))), 6));
