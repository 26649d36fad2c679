import { fuelsBoughtBy } from '@pahiya/core/fuel';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import SegmentedTabs from '../../components/SegmentedTabs';
import FormField from '../../components/fields/FormField';
import SwitchField from '../../components/fields/SwitchField';
import ReadingDoubt from '../../components/garage/ReadingDoubt';
import { useFormState } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useOdometer } from '../../hooks/useRecords';

/** Which fuel, the odometer beside the `dateField`, and whether the tank was filled. */
export default function FillFields({ form, choices, vehicle, onFuelChange, dateField, isNew }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const odometer = useOdometer(vehicle.id);
  const odometerKm = useFormState(form, ({ values }) => form.valuesOf({ odometerKm: values.odometerKm }).odometerKm);
  const isFull = useFormState(form, ({ values }) => values.fullTank);
  const ofFuel = { context: choices.fuelType };
  const fuels = [...new Set([...fuelsBoughtBy(vehicle.fuelType), choices.fuelType])];
  const lastKm = isNew ? odometer?.km : 0;
  const furtherKm = lastKm ? odometerKm - lastKm : 0;
  const lacksReading = isFull && odometerKm === null;

  return (
    <>
      {fuels.length > 1 && (
        <FormField
          form={form}
          name="fuelType"
          as={SegmentedTabs}
          options={fuels.map((value) => ({ value, label: t(`fuelTypes.${value}`) }))}
          onChange={onFuelChange}
        />
      )}
      <Row align="flex-start">
        <FormField
          form={form}
          name="odometerKm"
          label={t('fields.odometer')}
          unit={format.distanceUnit}
          // Only a placeholder: a figure that the owner did not type is not a reading.
          placeholder={lastKm ? format.distanceValue(lastKm, 0) : undefined}
          hint={furtherKm > 0 && `+${format.distance(furtherKm, 0)}`}
          inputMode="numeric"
          grow
        />
        {dateField}
      </Row>
      <ReadingDoubt vehicleId={vehicle.id} odometerKm={odometerKm} date={choices.date} />
      <FormField
        form={form}
        name="fullTank"
        as={SwitchField}
        label={t('fields.full', ofFuel)}
        hint={t(lacksReading ? 'fields.fullNeedsReading' : 'fields.fullHint', ofFuel)}
      />
    </>
  );
}
