import { PLACE_CATEGORIES } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../components/fields/ChipsField';
import FormField from '../../components/fields/FormField';
import { PLACE_ICONS } from '../../components/trips/placeIcons';

export const categoryOptions = (t) =>
  PLACE_CATEGORIES.map((value) => ({ value, label: t(`places.categories.${value}`), icon: PLACE_ICONS[value] }));

export default function PlaceFields({ form, onCategory }) {
  const { t } = useTranslation('trips');
  return (
    <>
      <FormField
        form={form}
        name="category"
        as={ChipsField}
        label={t('places.category')}
        options={categoryOptions(t)}
        onChange={onCategory}
      />
      <FormField form={form} name="name" label={t('places.name')} autoCapitalize="words" required />
      <FormField form={form} name="note" label={t('places.note')} />
    </>
  );
}
