import { MAX_TRIP_PHOTOS } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';
import PhotoField from '../../components/photos/PhotoField';
import tripTitle from '../../libs/trips/tripTitle';
import TitleSuggestion from './TitleSuggestion';

export default function StoryFields({ form, trip, vehicle }) {
  const { t } = useTranslation('trips');
  return (
    <>
      <FormField
        form={form}
        name="title"
        label={t('fields.title')}
        placeholder={tripTitle(t, { ...trip, title: null }, vehicle)}
      />
      <TitleSuggestion form={form} trips={[trip]} />
      <FormField form={form} name="notes" label={t('fields.notes')} placeholder={t('fields.notesHint')} multiline />
      <FormField form={form} name="photoIds" as={PhotoField} label={t('fields.photos')} max={MAX_TRIP_PHOTOS} />
    </>
  );
}
