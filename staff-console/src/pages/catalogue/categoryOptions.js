import { categoryName, MOD_CATEGORIES } from '@pahiya/core/mods';

export const CATEGORY_OPTIONS = Object.fromEntries(
  MOD_CATEGORIES.map((category) => [category, categoryName(category)]),
);
