import { indiaDay } from '@pahiya/core/dates';
import { day, odometerKm } from '@pahiya/core/fields';
import { meterChangeOps, unexplainedFall } from '@pahiya/core/maintenance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import SegmentedTabs from '../../components/SegmentedTabs';
import Text from '../../components/Text';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import IfEditable from '../../components/sharing/IfEditable';
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useOdometer, useRecord, useTables } from '../../hooks/useRecords';
import { useFormSave, useNewId } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import DeleteReadingButton from './DeleteReadingButton';

const CAUSES = ['replaced', 'rolledOver'];

function MeterForm({ navigation, vehicle, change }) {
  const { t } = useTranslation('odometer');
  const format = useFormat();
  const tables = useTables();
  const save = useFormSave();
  const newId = useNewId();
  const today = useToday();
  const odometer = useOdometer(vehicle.id);
  const [cause, setCause] = useState(CAUSES[0]);
  // Most owners type a reading from the new meter before they think of recording the change.
  const fall = unexplainedFall(odometer.readings);
  const lastOnOldMeter = fall?.before.km ?? odometer.km;

  const form = useEntryForm({
    initial: change
      ? { oldMeterKm: change.oldMeterKm, odometerKm: change.odometerKm, date: indiaDay(change.odometerAt) }
      : { oldMeterKm: lastOnOldMeter, odometerKm: 0, presentKm: null, date: fall?.after.date ?? today },
    fields: { oldMeterKm: odometerKm, odometerKm, presentKm: odometerKm.nullable(), date: day },
    inputs: {
      oldMeterKm: format.inputs.odometer,
      odometerKm: format.inputs.odometer,
      presentKm: format.inputs.odometer,
    },
    check: (values) => ({
      presentKm: values.presentKm != null && values.presentKm < values.odometerKm && t('meter.backward'),
    }),
    async onSubmit(values) {
      const fields = { ...values, id: change?.id ?? newId(), vehicleId: vehicle.id };
      const ops = meterChangeOps(tables, fields, { now: new Date().toISOString(), today });
      if (await save(ops, { message: t('meter.saved') })) navigation.goBack();
    },
  });

  function chooseCause(chosen) {
    const digits = String(Math.round(lastOnOldMeter / format.kmPerUnit)).length;
    form.fill('oldMeterKm', chosen === 'rolledOver' ? 10 ** digits * format.kmPerUnit : lastOnOldMeter);
    setCause(chosen);
  }

  const kmField = { form, unit: format.distanceUnit, inputMode: 'numeric' };
  return (
    <FormScreen
      form={form}
      title={t('meter.title')}
      actions={change && <DeleteReadingButton reading={change} />}
      submitLabel={t('meter.save')}
    >
      {!change && (
        <SegmentedTabs
          options={CAUSES.map((value) => ({ value, label: t(`meter.causes.${value}`) }))}
          value={cause}
          onChange={chooseCause}
        />
      )}
      <Text color="quiet">{t('meter.intro')}</Text>
      <FormField {...kmField} name="oldMeterKm" label={t('meter.old')} required />
      <FormField {...kmField} name="odometerKm" label={t('meter.new')} required />
      {!change && <FormField {...kmField} name="presentKm" label={t('meter.present')} />}
      <FormField form={form} name="date" as={DateField} label={t('meter.date')} max={today} />
    </FormScreen>
  );
}

export default function MeterFormScreen({ navigation, route: { params = {} } }) {
  const change = useRecord('reading', params.id);
  const vehicle = useRecord('vehicle', change?.vehicleId ?? params.vehicleId);
  if (!vehicle) return <GoneScreen />;
  return (
    <IfEditable type="reading" id={params.id}>
      <MeterForm navigation={navigation} vehicle={vehicle} change={change} />
    </IfEditable>
  );
}
