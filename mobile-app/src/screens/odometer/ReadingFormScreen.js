import { indiaDay } from '@pahiya/core/dates';
import { day, odometerKm } from '@pahiya/core/fields';
import { readingMoment } from '@pahiya/core/odometer';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import ReadingDoubt from '../../components/garage/ReadingDoubt';
import IfEditable from '../../components/sharing/IfEditable';
import useEntryForm, { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { useFormSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import DeleteReadingButton from './DeleteReadingButton';

function ReadingForm({ navigation, reading }) {
  const { t } = useTranslation('odometer');
  const format = useFormat();
  const save = useFormSave();
  const today = useToday();

  const form = useEntryForm({
    initial: { odometerKm: reading.odometerKm, date: indiaDay(reading.odometerAt) },
    fields: { odometerKm, date: day },
    inputs: { odometerKm: format.inputs.odometer },
    async onSubmit(_, { date, ...set }) {
      if (date) set.odometerAt = readingMoment(date, new Date().toISOString(), today);
      if (await save([{ type: 'reading', id: reading.id, set }], { message: t('edit.saved') })) navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('edit.title')}
      actions={<DeleteReadingButton reading={reading} />}
      submitLabel={t('save')}
    >
      <FormField
        form={form}
        name="odometerKm"
        label={t('field')}
        unit={format.distanceUnit}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <ReadingDoubt {...useFormValues(form)} vehicleId={reading.vehicleId} />
      <FormField form={form} name="date" as={DateField} label={t('edit.date')} max={today} />
    </FormScreen>
  );
}

export default function ReadingFormScreen({ navigation, route }) {
  const reading = useRecord('reading', route.params.id);
  if (!reading) return <GoneScreen />;
  return (
    <IfEditable type="reading" id={reading.id}>
      <ReadingForm navigation={navigation} reading={reading} />
    </IfEditable>
  );
}
