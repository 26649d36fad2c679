import { pastVehicles } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { useRecords } from '../../hooks/useRecords';

export default function PastVehiclesRow() {
  const { t } = useTranslation('ownership');
  const navigation = useNavigation();
  const vehicles = pastVehicles(useRecords('vehicle'));
  if (!vehicles.length) return null;
  return (
    <RowCard>
      <ListRow
        icon={Archive}
        tone="quiet"
        title={t('past.title')}
        subtitle={vehicles.map(({ model }) => model).join(', ')}
        onPress={() => navigation.navigate('PastVehicles')}
      />
    </RowCard>
  );
}
