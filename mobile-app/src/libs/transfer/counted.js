import { formatNumber } from '@pahiya/core/money';

/** For words with a count in them: `count` picks the plural, and `number` is it with its grouping. */
export const counted = (count) => ({ count, number: formatNumber(count) });
