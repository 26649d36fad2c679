import { SPENDING_CATEGORIES } from '@pahiya/core/expenses';
import { useColors } from '../../theme';

/** Gives a category's colour, the same in every chart. Lost value, which is not spending, takes the last. */
export default function useCategoryColor() {
  const { series } = useColors();
  return (category) => series.at(SPENDING_CATEGORIES.indexOf(category));
}
