import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { formatPlate, vehicleName } from '@pahiya/core/vehicles';
import Chip from '../../components/Chip';
import { choose } from '../../components/dialogs';
import { ANY_VEHICLE } from '../../hooks/mods/useModFilters';
import useAddVehicle from '../../hooks/useAddVehicle';
import { useVehicles } from '../../hooks/useRecords';

export default function FitChip({ vehicle, onChange }) {
  const { t } = useTranslation('mods');
  const vehicles = useVehicles();
  const addVehicle = useAddVehicle();

  async function pick() {
    const own = vehicles.map((one) => ({
      value: one.id,
      label: vehicleName(one),
      subtitle: one.plate && formatPlate(one.plate),
    }));
    const options = [...own, { value: ANY_VEHICLE, label: t('fit.any') }];
    const vehicleId = await choose({ title: t('fit.title'), options, value: vehicle?.id ?? ANY_VEHICLE });
    if (vehicleId) onChange(vehicleId);
  }

  if (!vehicles.length) return <Chip icon={Plus} label={t('fit.addVehicle')} onPress={addVehicle} />;
  if (!vehicle) return <Chip label={t('fit.any')} trailingIcon={ChevronDown} onPress={pick} />;
  return <Chip selected icon={Check} label={t('fit.chosen', { model: vehicle.model })} onPress={pick} />;
}
