import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useAddToTour } from '../../hooks/trips/useTours';
import { useRecord } from '../../hooks/useRecords';

/** Leads to a trip's tour, or offers it one. */
export default function TourRow({ trip }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const tour = useRecord('tour', trip.tourId);
  const addToTour = useAddToTour(trip);
  if (!tour) return <ListRow icon={Route} title={t('tour.add')} subtitle={t('tour.about')} onPress={addToTour} />;
  return (
    <ListRow
      icon={Route}
      title={tour.title}
      subtitle={t('tour.partOf')}
      onPress={() => navigation.navigate('Tour', { id: tour.id }, { pop: true })}
    />
  );
}
