import { odometerKm } from '@pahiya/core/fields';
import { readingOps } from '@pahiya/core/maintenance';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import FormField from '../../components/fields/FormField';
import ReadingDoubt from '../../components/garage/ReadingDoubt';
import useEntryForm, { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useOdometer, useRecord, useTables } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import OdometerCard from './OdometerCard';

function OdometerForm({ navigation, vehicle }) {
  const { t } = useTranslation('odometer');
  const format = useFormat();
  const tables = useTables();
  const save = useSave();
  const { km, reading } = useOdometer(vehicle.id);

  const form = useEntryForm({
    initial: { odometerKm: reading && km },
    fields: { odometerKm },
    inputs: { odometerKm: format.inputs.odometer },
    async onSubmit(values) {
      const ops = readingOps(tables, vehicle.id, values.odometerKm, new Date().toISOString());
      if (await save(ops, { message: t('update.saved') })) navigation.goBack();
    },
  });

  const typed = useFormValues(form);
  const openInstead = (screen) => () => navigation.popTo(screen, { vehicleId: vehicle.id });
  return (
    <FormScreen form={form} title={t('update.title')} submitLabel={t('save')}>
      <OdometerCard vehicle={vehicle} />
      <FormField
        form={form}
        name="odometerKm"
        label={t('field')}
        hint={t('update.hint')}
        unit={format.distanceUnit}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <ReadingDoubt {...typed} vehicleId={vehicle.id} />
      {Boolean(reading) && (
        <>
          <Button kind="link" label={t('history.title')} onPress={openInstead('Readings')} />
          <Button kind="link" label={t('meter.open')} onPress={openInstead('MeterForm')} />
        </>
      )}
    </FormScreen>
  );
}

export default function OdometerFormScreen({ navigation, route }) {
  const vehicle = useRecord('vehicle', route.params.vehicleId);
  return vehicle ? <OdometerForm key={vehicle.id} navigation={navigation} vehicle={vehicle} /> : <GoneScreen />;
}
