import { decodeRoute, pointAlong } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import useReplay from '../../hooks/trips/useReplay';
import RouteCard, { RouteControls, RouteSlider } from './RouteCard';

/** A trip's map, with play and a scrubber once its points are here. Until then it shows the trip's simplified line. */
export default function TripReplay({ trip, track, places }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { share, isPlaying, toggle, seek } = useReplay();
  const trail = track.data?.trail;
  const lines = useMemo(() => track.data?.lines ?? decodeRoute(trip.route), [track.data, trip.route]);
  const marker = trail && share !== null ? pointAlong(trail, share) : null;
  const excuse = track.isFetching ? 'loading' : track.error ? 'failed' : 'waiting';
  const playButton = (
    <IconButton
      icon={isPlaying ? Pause : Play}
      color="link"
      filled
      label={t(isPlaying ? 'replay.pause' : 'replay.play')}
      onPress={toggle}
    />
  );

  return (
    <RouteCard lines={lines} places={places} marker={marker}>
      {trail ? (
        <RouteSlider
          trip={trip}
          trail={trail}
          leading={playButton}
          label={t('replay.scrub')}
          value={share ?? 0}
          onChange={seek}
        />
      ) : (
        <RouteControls>
          <Text variant="small" color="quiet" grow>
            {t(`replay.${excuse}`)}
          </Text>
          {excuse === 'failed' && <Button kind="link" label={t('tryAgain')} onPress={track.refetch} />}
        </RouteControls>
      )}
      {marker && (
        <RouteControls>
          <Button
            grow
            kind="link"
            icon={MapPinPlus}
            label={t('places.addHere')}
            onPress={() => navigation.navigate('NewPlace', { id: trip.id, share: String(share) })}
          />
        </RouteControls>
      )}
    </RouteCard>
  );
}
