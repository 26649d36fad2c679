import { odometerKm } from '@pahiya/core/fields';
import { readingOps } from '@pahiya/core/service';
import { vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import Figure from '../../components/Figure';
import FormScreen from '../../components/FormScreen';
import HeroCard from '../../components/HeroCard';
import FormField from '../../components/fields/FormField';
import ReadingDoubt from '../../components/garage/ReadingDoubt';
import useEntryForm, { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useOdometer, useTables } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import WithVehicle from './WithVehicle';

function OdometerForm({ navigation, vehicle }) {
  const { t } = useTranslation('service');
  const [format, tables, save] = [useFormat(), useTables(), useSave()];
  const { km, reading } = useOdometer(vehicle.id);

  const form = useEntryForm({
    initial: { odometerKm: reading && km },
    fields: { odometerKm },
    inputs: { odometerKm: format.inputs.odometer },
    async onSubmit(values) {
      const ops = readingOps(tables, vehicle.id, values.odometerKm, new Date().toISOString());
      if (await save(ops, { message: t('reading.saved') })) navigation.goBack();
    },
  });

  const typed = useFormValues(form);
  const last = reading && { km: format.distance(reading.km, 0), date: format.date(reading.date) };
  return (
    <FormScreen form={form} title={t('reading.title')} submitLabel={t('reading.save')}>
      <HeroCard>
        <Figure
          size="figure"
          label={vehicleName(vehicle)}
          value={reading ? format.distanceValue(km, 0) : '—'}
          unit={format.distanceUnit}
          note={reading ? t(km > reading.km ? 'reading.lastAndTrips' : 'reading.last', last) : t('reading.none')}
        />
      </HeroCard>
      <FormField
        form={form}
        name="odometerKm"
        label={t('fields.odometer')}
        hint={t('reading.hint')}
        unit={format.distanceUnit}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <ReadingDoubt {...typed} vehicleId={vehicle.id} />
    </FormScreen>
  );
}

export default function OdometerFormScreen({ navigation, route }) {
  return (
    <WithVehicle id={route.params.vehicleId}>
      {(vehicle) => <OdometerForm key={vehicle.id} navigation={navigation} vehicle={vehicle} />}
    </WithVehicle>
  );
}
