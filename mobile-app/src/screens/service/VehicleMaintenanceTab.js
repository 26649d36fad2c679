import { sumInr } from '@pahiya/core/money';
import { isPaper } from '@pahiya/core/reminders';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import useAgenda from '../../hooks/service/useAgenda';
import useVisits from '../../hooks/service/useVisits';
import useFormat from '../../hooks/useFormat';
import HistoryRow from './HistoryRow';
import ReminderCard from './ReminderCard';
import ServiceRow from './ServiceRow';

export default function VehicleMaintenanceTab({ vehicle, header }) {
  const { t } = useTranslation('service');
  const [navigation, format] = [useNavigation(), useFormat()];
  const services = useVisits(vehicle.id);
  const coming = useAgenda().filter(({ vehicleId, type }) => vehicleId === vehicle.id && !isPaper(type));
  const spent = sumInr(services, ({ costInr }) => costInr);
  const opener = (screen) => () => navigation.navigate(screen, { vehicleId: vehicle.id });

  const top = (
    <>
      {header}
      <Row align="stretch">
        <Button small grow icon={Plus} label={t('visit.add')} onPress={opener('MaintenanceForm')} />
        <Button small grow kind="outline" label={t('reminders.add')} onPress={opener('ReminderForm')} />
      </Row>
      {coming.length > 0 && <SectionTitle title={t('visit.coming')} />}
      {coming.map((item) => (
        <ReminderCard key={item.id} item={item} />
      ))}
      {services.length > 0 && (
        <>
          <SectionTitle title={t('visit.count', { count: services.length })}>
            {spent > 0 && <Text color="quiet">{t('visit.spent', { amount: format.inr(spent) })}</Text>}
          </SectionTitle>
          <RowCard>
            <HistoryRow vehicle={vehicle} />
          </RowCard>
        </>
      )}
    </>
  );

  return (
    <List
      joined
      header={top}
      data={services}
      renderItem={({ index }) => <ServiceRow services={services} index={index} />}
      empty={<EmptyState icon={Wrench} title={t('visit.empty.title')} message={t('visit.empty.message')} />}
    />
  );
}
