import { useTranslation } from 'react-i18next';
import HeroCard from '../../components/HeroCard';
import Row from '../../components/Row';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import tripTitle from '../../libs/trips/tripTitle';
import TripFigures from './TripFigures';
import { dotted } from './wording';

/** A finished trip's figures, and when and in what it was driven. */
export default function TripHero({ trip, vehicle, children }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const hasClock = !trip.isManual && !trip.isUntimed;
  const time =
    !hasClock && !trip.movingSeconds
      ? { timeLabel: t('fields.date'), time: format.day(trip.date) }
      : { timeLabel: t('movingTime'), time: format.duration(trip.movingSeconds) };
  const day = format.weekdayDate(trip.date);
  const when = hasClock ? `${day}, ${format.time(trip.startedAt)}` : trip.movingSeconds > 0 && day;
  const ends = trip.title && trip.origin && trip.destination && tripTitle(t, { ...trip, title: null });
  return (
    <HeroCard>
      {children}
      <TripFigures trip={trip} vehicle={vehicle} {...time} />
      <Row between>
        <Text variant="small" color="quiet">
          {dotted(
            ends,
            when,
            trip.isManual && t('manual.entered'),
            vehicle.model,
            trip.isOffOdometer && t('gpx.offOdometer'),
          )}
        </Text>
        <SyncMark id={trip.id} />
      </Row>
    </HeroCard>
  );
}
