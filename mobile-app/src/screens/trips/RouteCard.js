import { phoneClockFor, pointAlong } from '@pahiya/core/trips';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Scrubber from '../../components/trips/Scrubber';
import TripMap from '../../components/trips/TripMap';
import useFormat from '../../hooks/useFormat';
import { BORDER, makeStyles, space } from '../../theme';

/** A map over rows of controls. Takes TripMap's props. */
export default function RouteCard({ height = 280, children, ...map }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <TripMap {...map} style={{ height }} />
      {children}
    </Card>
  );
}

export function RouteControls({ children }) {
  return <Row style={useStyles().controls}>{children}</Row>;
}

/** A slider along a trip's trail, with how far and when that was. `leading` goes before it. */
export function RouteSlider({
  trip,
  trail,
  leading,
  distanceKm = trip.distanceKm,
  onPhone = phoneClockFor(trail, trip),
  ...slider
}) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <RouteControls>
      {leading}
      <Scrubber {...slider} />
      <Stack testID="replay-place" gap="none" align="flex-end" style={styles.place}>
        <Text variant="tag">{format.distance(distanceKm * slider.value)}</Text>
        {!trip.isUntimed && (
          <Text variant="small" color="quiet">
            {format.time(onPhone(pointAlong(trail, slider.value).ts))}
          </Text>
        )}
      </Stack>
    </RouteControls>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  controls: { minHeight: 52, paddingHorizontal: space.md, borderTopWidth: BORDER, borderColor: colors.hairline },
  place: { minWidth: 64 },
}));
