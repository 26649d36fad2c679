import { formatPlate, vehicleName } from '@pahiya/core/vehicles';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { useVehicles } from '../../hooks/useRecords';
import Chip from '../Chip';
import Text from '../Text';
import { choose } from '../dialogs';

/** A pill that picks one of the owner's vehicles by id, or null too with `noneLabel`. One that `isFixed` only names it. */
export default function VehiclePicker({ value, onChange, noneLabel, isFixed }) {
  const { t } = useTranslation();
  const vehicles = useVehicles();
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
