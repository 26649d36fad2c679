import { formatPlate, vehicleName } from '@pahiya/core/vehicles';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { useAllVehicles } from '../../hooks/useRecords';
import Chip from '../Chip';
import Text from '../Text';
import { choose } from '../dialogs';

/**
 * A pill that picks one of `vehicles` by id, or null too with `noneLabel`. One that `isFixed` only names it. By default
 * it offers the garage, and a past vehicle only if that is the one picked.
 */
export default function VehiclePicker({ vehicles: given, value, onChange, noneLabel, isFixed }) {
  const { t } = useTranslation();
  const all = useAllVehicles();
  const vehicles = given ?? all.filter(({ id, soldOn }) => !soldOn || id === value);
  const label = vehicles.find(({ id }) => id === value)?.model ?? noneLabel ?? t('pickVehicle');

  async function pick() {
    const own = vehicles.map((vehicle) => ({
      value: vehicle.id,
      label: vehicleName(vehicle),
      subtitle: vehicle.plate && formatPlate(vehicle.plate),
    }));
    const options = noneLabel ? [{ value: null, label: noneLabel }, ...own] : own;
    const chosen = await choose({ title: t('pickVehicle'), options, value: value ?? null });
    if (chosen !== undefined) onChange(chosen);
  }

  if (isFixed) {
    return (
      <Text variant="strong" color="quiet" numberOfLines={1}>
        {label}
      </Text>
    );
  }
  return <Chip aria-label={t('vehicleIs', { name: label })} label={label} trailingIcon={ChevronDown} onPress={pick} />;
}
