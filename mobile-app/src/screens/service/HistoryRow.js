import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';

export default function HistoryRow({ vehicle }) {
  const { t } = useTranslation('service');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Printer}
      title={t('history.title')}
      subtitle={t('history.purpose')}
      onPress={() => navigation.navigate('ServiceHistory', { vehicleId: vehicle.id })}
    />
  );
}
