import { readingRequests } from '@pahiya/core/reminders';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import useAgenda from '../../hooks/service/useAgenda';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';

/** Asks for the odometer of a vehicle whose distance reminders rest on an old reading. */
export default function ReadingBanner() {
  const { t } = useTranslation('service');
  const [navigation, format, today] = [useNavigation(), useFormat(), useToday()];
  const request = readingRequests(useAgenda()).find(({ askOn }) => askOn <= today);
  if (!request) return null;
  const { vehicle, reading } = request;
  return (
    <Banner
      tone="link"
      icon={Gauge}
      title={t('notices.reading.title', { vehicle: vehicle.model })}
      message={reading ? t('reading.old', { date: format.date(reading.date) }) : t('notices.reading.body')}
    >
      <Button
        small
        kind="outline"
        label={t('reading.title')}
        onPress={() => navigation.navigate('OdometerForm', { vehicleId: vehicle.id })}
      />
    </Banner>
  );
}
