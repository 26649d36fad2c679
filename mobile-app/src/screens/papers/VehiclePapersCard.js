import { useNavigation } from '@react-navigation/native';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { useGlovebox } from '../../hooks/papers/usePapers';
import HistoryRow from '../service/HistoryRow';
import PaperRow from './PaperRow';

export default function VehiclePapersCard({ vehicle }) {
  const { t } = useTranslation('service');
  const navigation = useNavigation();
  const { current, missing } = useGlovebox(vehicle);
  return (
    <RowCard>
      {current.map((paper) => paper.vehicleId && <PaperRow key={paper.id} paper={paper} />)}
      {missing.length > 0 && !vehicle.soldOn && (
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
