import { formatPriceRange } from '@pahiya/core/mods';
import { formatInr } from '@pahiya/core/money';

/** A budget in words, or undefined if neither end is set. */
export function budgetLabel(t, { budgetMin, budgetMax }) {
  if (budgetMin && budgetMax) return formatPriceRange({ priceMinInr: budgetMin, priceMaxInr: budgetMax });
  if (budgetMax) return t('budget.upTo', { amount: formatInr(budgetMax) });
  return budgetMin ? t('budget.andUp', { amount: formatInr(budgetMin) }) : undefined;
}
