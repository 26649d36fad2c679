import { useTranslation } from 'react-i18next';
import HeroCard from '../../components/HeroCard';
import Row from '../../components/Row';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import TripFigures from './TripFigures';
import { dotted } from './wording';

/** A finished trip's figures, and when and in what it was driven. */
export default function TripHero({ trip, vehicle, children }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const time = trip.isManual
    ? { timeLabel: t('fields.date'), time: format.day(trip.date) }
    : { timeLabel: t('movingTime'), time: format.duration(trip.movingSeconds) };
  const when = trip.isManual ? t('manual.entered') : `${format.weekdayDate(trip.date)}, ${format.time(trip.startedAt)}`;
  return (
    <HeroCard>
      {children}
      <TripFigures trip={trip} vehicle={vehicle} {...time} />
      <Row between>
        <Text variant="small" color="quiet">
          {dotted(when, vehicle.model)}
        </Text>
        <SyncMark id={trip.id} />
      </Row>
    </HeroCard>
  );
}
