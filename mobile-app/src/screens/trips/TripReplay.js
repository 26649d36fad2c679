import { decodeRoute, phoneClockFor, pointAlong } from '@pahiya/core/trips';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Scrubber from '../../components/trips/Scrubber';
import TripMap from '../../components/trips/TripMap';
import useReplay from '../../hooks/trips/useReplay';
import useFormat from '../../hooks/useFormat';
import { BORDER, makeStyles, space } from '../../theme';

/** A trip's map, with play and a scrubber once its points are here. Until then it shows the trip's simplified line. */
export default function TripReplay({ trip, track, places }) {
  const styles = useStyles();
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { share, isPlaying, toggle, seek } = useReplay();
  const trail = track.data?.trail;
  const lines = useMemo(() => track.data?.lines ?? decodeRoute(trip.route), [track.data, trip.route]);
  const here = trail && pointAlong(trail, share ?? 0);
  const excuse = track.isFetching ? 'loading' : track.error ? 'failed' : 'waiting';

  return (
    <Card style={styles.card}>
      <TripMap lines={lines} places={places} marker={share === null ? null : here} style={styles.map} />
      {here ? (
        <Row style={styles.controls}>
          <IconButton
            icon={isPlaying ? Pause : Play}
            color="link"
            filled
            label={t(isPlaying ? 'replay.pause' : 'replay.play')}
            onPress={toggle}
          />
          <Scrubber label={t('replay.scrub')} value={share ?? 0} onChange={seek} />
          <Stack testID="replay-place" gap="none" align="flex-end" style={styles.place}>
            <Text variant="tag">{format.distance(trip.distanceKm * share)}</Text>
            <Text variant="small" color="quiet">
              {format.time(phoneClockFor(trail, trip)(here.ts))}
            </Text>
          </Stack>
        </Row>
      ) : (
        <Row style={[styles.controls, styles.excuse]}>
          <Text variant="small" color="quiet" grow>
            {t(`replay.${excuse}`)}
          </Text>
          {excuse === 'failed' && <Button kind="link" label={t('tryAgain')} onPress={track.refetch} />}
        </Row>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 280 },
  controls: {
    minHeight: 52,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderTopWidth: BORDER,
    borderColor: colors.hairline,
  },
  excuse: { paddingLeft: space.md },
  place: { minWidth: 64 },
}));
