import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useOthersNames } from '../../hooks/sharing/usePeople';
import ListRow from '../ListRow';
import RowCard from '../RowCard';

export default function MembersRow({ vehicleId }) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const names = useOthersNames(vehicleId);
  if (!names) return null;
  return (
    <RowCard>
      <ListRow
        icon={Users}
        title={t('sharedWith', { names })}
        onPress={() => navigation.navigate('Members', { vehicleId })}
      />
    </RowCard>
  );
}
