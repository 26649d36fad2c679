import { FUEL_TYPES } from '@pahiya/core/fuel';
import { RECORD_TYPES } from '@pahiya/core/records';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../components/fields/ChipsField';
import FormField from '../../components/fields/FormField';
import FormFold from '../../components/fields/FormFold';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import Row from '../../components/Row';
import useEntryForm, { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useOdometer, useRecord } from '../../hooks/useRecords';
import { useNewId, useSave } from '../../hooks/useSave';
import VehicleTypeField from './VehicleTypeField';

const NAMES = ['plate', 'type', 'make', 'model', 'variant', 'year', 'fuelType', 'mileageKmpl', 'bhp', 'torqueNm'];
const NEW_VEHICLE = { type: 'car', fuelType: 'petrol' };

function VehicleForm({ navigation, vehicle }) {
  const { t } = useTranslation('garage');
  const { inputs, distanceUnit, mileageUnit } = useFormat();
  const [save, newId] = [useSave(), useNewId()];
  const odometer = useOdometer(vehicle?.id);

  const form = useEntryForm({
    initial: {
      ...Object.fromEntries(NAMES.map((name) => [name, (vehicle ?? NEW_VEHICLE)[name]])),
      odometerKm: odometer?.km,
    },
    fields: { ...RECORD_TYPES.vehicle.fields, odometerKm: RECORD_TYPES.vehicle.fields.odometerKm.nullable() },
    inputs: {
      year: inputs.whole,
      odometerKm: inputs.odometer,
      mileageKmpl: inputs.mileage,
      bhp: inputs.number,
      torqueNm: inputs.number,
    },
    async onSubmit(values, changed) {
      const id = vehicle?.id ?? newId();
      const { odometerKm, ...set } = vehicle ? changed : values;
      if (!(await save([{ type: 'vehicle', id, set: { ...set, odometerKm: odometerKm ?? undefined } }]))) return;
      if (vehicle) navigation.goBack();
      else navigation.replace('VehicleDetail', { id });
    },
  });
  const { fuelType } = useFormValues(form);
  const fuels = FUEL_TYPES.map((value) => ({ value, label: t(`fuelTypes.${value}`) }));

  return (
    <FormScreen form={form} title={t(vehicle ? 'editVehicle' : 'addVehicle')} submitLabel={t('saveVehicle')}>
      <FormField form={form} name="plate" label={t('fields.plate')} autoCapitalize="characters" />
      <FormField form={form} name="type" as={VehicleTypeField} />
      <FormField form={form} name="make" label={t('fields.make')} required />
      <FormField form={form} name="model" label={t('fields.model')} required />
      <Row align="flex-start">
        <FormField form={form} name="variant" label={t('fields.variant')} grow />
        <FormField form={form} name="year" label={t('fields.year')} inputMode="numeric" grow />
      </Row>
      <FormField form={form} name="fuelType" as={ChipsField} label={t('fields.fuel')} options={fuels} required />
      <Row align="flex-start">
        <FormField
          form={form}
          name="odometerKm"
          label={t('fields.odometer')}
          unit={distanceUnit}
          inputMode="numeric"
          grow
        />
        <FormField
          form={form}
          name="mileageKmpl"
          label={t('fields.mileage')}
          unit={mileageUnit(fuelType)}
          inputMode="decimal"
          grow
        />
      </Row>
      <FormFold form={form} names={['bhp', 'torqueNm']} label={t('fields.more')}>
        <Row align="flex-start">
          <FormField form={form} name="bhp" label={t('fields.bhp')} unit={t('units.bhp')} inputMode="decimal" grow />
          <FormField
            form={form}
            name="torqueNm"
            label={t('fields.torque')}
            unit={t('units.nm')}
            inputMode="decimal"
            grow
          />
        </Row>
      </FormFold>
    </FormScreen>
  );
}

export default function VehicleFormScreen({ navigation, route }) {
  const vehicle = useRecord('vehicle', route.params?.id);
  return route.params?.id && !vehicle ? <GoneScreen /> : <VehicleForm navigation={navigation} vehicle={vehicle} />;
}
