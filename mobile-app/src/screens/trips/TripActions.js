import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import TripFuelButton from '../expenses/TripFuelButton';

/** `onShare(open)` may do something first, such as saving what was typed. */
export default function TripActions({ trip, onShare = (open) => open() }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const compose = () => navigation.navigate('Compose', { kind: 'tripStory', tripId: trip.id });
  return (
    <>
      <TripFuelButton trip={trip} />
      <Button kind="outline" icon={Share2} label={t('share')} onPress={() => onShare(compose)} />
    </>
  );
}
