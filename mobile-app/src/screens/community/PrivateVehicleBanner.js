import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';

export default function PrivateVehicleBanner({ vehicleId }) {
  const { t } = useTranslation('community');
  const vehicle = useRecord('vehicle', vehicleId);
  const save = useSave();
  if (!vehicle || vehicle.isPublic) return null;
  const publish = () =>
    save([{ type: 'vehicle', id: vehicleId, set: { isPublic: true } }], { message: t('garage:vehicle.nowPublic') });
  return (
    <Banner tone="link" icon={EyeOff} message={t('compose.privateVehicle', { name: vehicle.model })}>
      <Button small kind="outline" label={t('garage:vehicle.publish.action')} onPress={publish} />
    </Banner>
  );
}
