import { useNavigation } from '@react-navigation/native';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import usePapers from '../../hooks/service/usePapers';
import HistoryRow from './HistoryRow';
import PaperRow from './PaperRow';

export default function VehiclePapersCard({ vehicle }) {
  const { t } = useTranslation('service');
  const navigation = useNavigation();
  const { papers, missing } = usePapers(vehicle);
  return (
    <RowCard>
      {papers.map((item) => (
        <PaperRow key={item.id} item={item} />
      ))}
      {missing.length > 0 && (
        <ListRow
          icon={ShieldPlus}
          title={t('papers.add')}
          subtitle={missing.map((type) => t(`types.${type}`)).join(', ')}
          onPress={() => navigation.navigate('Papers', { vehicleId: vehicle.id })}
        />
      )}
      <HistoryRow vehicle={vehicle} />
    </RowCard>
  );
}
