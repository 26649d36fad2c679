import { formatNumber } from '@pahiya/core/money';

/** Rupees for each litre or kilometre. Unlike an amount, a rate always shows its paise: ₹111.00. */
export const formatRate = (rupees) => `₹${formatNumber(rupees, 2, { padded: true })}`.replace('₹-', '-₹');
