import { SPENDING_CATEGORIES } from '@pahiya/core/expenses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import { CATEGORY_ICONS } from '../../components/expenses/categoryIcons';
import ChipsField from '../../components/fields/ChipsField';

const RARE = ['emi', 'rent', 'papers', 'mod'];
const COMMON = SPENDING_CATEGORIES.filter((category) => !RARE.includes(category));

/** The categories as chips, with the rare ones folded behind the last. */
export default function CategoryField({ fuelType, ...field }) {
  const { t } = useTranslation('expenses');
  const [isUnfolded, setUnfolded] = useState(false);
  if (RARE.includes(field.value) && !isUnfolded) setUnfolded(true);
  const options = [...COMMON, ...(isUnfolded ? RARE : [])].map((value) => ({
    value,
    label: t(`categories.${value}`, { context: fuelType }),
    icon: CATEGORY_ICONS[value],
  }));
  return (
    <ChipsField {...field} label={t('fields.category')} options={options}>
      {!isUnfolded && <Chip label={t('fields.moreCategories')} onPress={() => setUnfolded(true)} />}
    </ChipsField>
  );
}
