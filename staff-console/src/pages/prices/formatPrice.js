import { formatNumber } from '@pahiya/core/money';

/** With its paise even when there are none, so that a column of prices lines up. */
export const formatPrice = (rupees) => `₹${formatNumber(rupees, 2, { padded: true })}`;
