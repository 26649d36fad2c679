import { FUEL_TYPES, fuelUnitOf } from '@pahiya/core/fuel';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import ChipsField from '../../components/fields/ChipsField';
import FormField from '../../components/fields/FormField';
import FormFold from '../../components/fields/FormFold';
import SwitchField from '../../components/fields/SwitchField';
import ReadingDoubt from '../../components/garage/ReadingDoubt';
import PhotoField from '../../components/photos/PhotoField';
import { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';

/** The Vehicle Form from the variant down. */
export default function VehicleFigureFields({ form, vehicle }) {
  const { t } = useTranslation('garage');
  const { distanceUnit, mileageUnit } = useFormat();
  const { type, fuelType, odometerKm } = useFormValues(form);
  const fuels = FUEL_TYPES.map((value) => ({ value, label: t(`fuelTypes.${value}`) }));
  const half = { form, grow: true, inputMode: 'decimal' };
  const isAuto = type === 'autoRickshaw';
  const earns = (
    <FormField
      form={form}
      name="earns"
      as={SwitchField}
      label={t('earnings:earns.label')}
      hint={t('earnings:earns.hint')}
    />
  );

  /** A saved km/L says nothing of km/kg. */
  function followFuel(chosen) {
    if (!vehicle || form.isTyped('mileageKmpl')) return;
    form.fill('mileageKmpl', fuelUnitOf(chosen) === fuelUnitOf(vehicle.fuelType) ? vehicle.mileageKmpl : null);
  }

  return (
    <>
      <Row align="flex-start">
        <FormField {...half} name="variant" label={t('fields.variant')} inputMode="text" autoCorrect={false} />
        <FormField {...half} name="year" label={t('fields.year')} inputMode="numeric" />
      </Row>
      <FormField
        form={form}
        name="fuelType"
        as={ChipsField}
        label={t('fields.fuel')}
        options={fuels}
        onChange={followFuel}
        required
      />
      <Row align="flex-start">
        <FormField {...half} name="odometerKm" label={t('fields.odometer')} unit={distanceUnit} />
        <FormField {...half} name="mileageKmpl" label={t('fields.mileage')} unit={mileageUnit(fuelType)} />
      </Row>
      <ReadingDoubt vehicleId={vehicle?.id} odometerKm={odometerKm} />
      {isAuto && earns}
      <FormFold form={form} names={['bhp', 'torqueNm']} label={t('fields.more')} startsOpen={Boolean(vehicle)}>
        <Row align="flex-start">
          <FormField {...half} name="bhp" label={t('fields.bhp')} unit={t('units.bhp')} />
          <FormField {...half} name="torqueNm" label={t('fields.torque')} unit={t('units.nm')} />
        </Row>
        <FormField form={form} name="coverPhotoId" as={PhotoField} label={t('fields.photo')} />
        {!isAuto && earns}
      </FormFold>
    </>
  );
}
