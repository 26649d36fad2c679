import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import VehiclePicker from '../../components/garage/VehiclePicker';
import usePapers from '../../hooks/service/usePapers';
import ReminderCard from './ReminderCard';
import WithVehicle from './WithVehicle';
import { iconOf } from './looks';

function Papers({ navigation, vehicle }) {
  const { t } = useTranslation('service');
  const { papers, missing } = usePapers(vehicle);
  return (
    <Screen
      title={t('papers.title')}
      actions={<VehiclePicker value={vehicle.id} onChange={(vehicleId) => navigation.setParams({ vehicleId })} />}
    >
      {papers.map((item) => (
        <ReminderCard key={item.id} item={item} />
      ))}
      {missing.length > 0 && <Text color="quiet">{t('papers.intro')}</Text>}
      <RowCard>
        {missing.map((type) => (
          <ListRow
            key={type}
            icon={iconOf(type)}
            title={t(`types.${type}`)}
            subtitle={t(`papers.about.${type}`)}
            trailing={<Icon icon={Plus} color="link" />}
            onPress={() => navigation.navigate('ReminderForm', { vehicleId: vehicle.id, type })}
          />
        ))}
      </RowCard>
    </Screen>
  );
}

export default function PapersScreen({ navigation, route }) {
  const { t } = useTranslation('service');
  return (
    <WithVehicle id={route.params?.vehicleId} title={t('papers.title')}>
      {(vehicle) => <Papers navigation={navigation} vehicle={vehicle} />}
    </WithVehicle>
  );
}
