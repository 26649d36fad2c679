import { useNavigation } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';

export default function LogOwnPartButton({ vehicle, part, kind }) {
  const { t } = useTranslation('mods');
  const navigation = useNavigation();
  const params = { ...(vehicle && { vehicleId: vehicle.id }), ...(part && { part }) };
  return (
    <Button
      kind={kind}
      icon={Hammer}
      label={t('logOwnPart')}
      onPress={() => navigation.navigate('BuildEntryForm', params)}
    />
  );
}
