import { useTranslation } from 'react-i18next';
import FieldFrame from '../../components/fields/FieldFrame';
import VehiclePicker from '../../components/garage/VehiclePicker';
import { useOwnVehicles } from '../../hooks/useRecords';

export default function LinkedVehicleField({ value, onChange }) {
  const { t } = useTranslation('community');
  const vehicles = useOwnVehicles();
  if (!vehicles.length) return null;
  return (
    <FieldFrame grow label={t('compose.vehicle')}>
      <VehiclePicker vehicles={vehicles} value={value} onChange={onChange} noneLabel={t('compose.noVehicle')} />
    </FieldFrame>
  );
}
