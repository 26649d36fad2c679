import { writeGpx } from '@pahiya/core/gpx';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { reportFailure } from '../../i18n/messages';
import { loadTrack } from '../../offline/trips/trackTransfer';
import { useHasPremium } from '../account/usePremium';
import { useAccount } from '../useAccount';
import useBusy from '../useBusy';
import { useServices } from '../useServices';
import { usePlacesOf } from './usePlaces';

/** Gives `send()`, which hands a trip to other apps as GPX. Like all export, it needs Premium. */
export default function useSendGpx(trip) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const account = useAccount();
  const { shareFile } = useServices();
  const hasPremium = useHasPremium();
  const { places } = usePlacesOf(trip);

  const [, send] = useBusy(async () => {
    if (!hasPremium) return navigation.navigate('Premium', { limit: 'export' });
    try {
      const text = writeGpx(trip, await loadTrack(account, trip), places);
      return await shareFile({ text, name: `pahiya-${trip.date}.gpx`, mimeType: 'application/gpx+xml' });
    } catch (failure) {
      return toast.error(reportFailure(t, failure, 'trip'));
    }
  });
  return send;
}
