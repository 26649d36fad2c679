import { isPosition, phoneClockFor, pointAlong, shareNearest, unnamedHalts } from '@pahiya/core/trips';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import FieldFrame from '../../components/fields/FieldFrame';
import Row from '../../components/Row';
import { usePlacesOf } from '../../hooks/trips/usePlaces';
import useFormat from '../../hooks/useFormat';
import RouteCard, { RouteSlider } from './RouteCard';
import { dotted } from './wording';

const MOST_HALTS = 8;

/** A place's fields for being `share` (0 to 1) of the way along a trip's trail. */
export function spotAlong(trip, trail, share) {
  const { lat, lng, ts } = pointAlong(trail, share);
  return { lat, lng, reachedAt: new Date(trip.isUntimed ? ts : phoneClockFor(trail, trip)(ts)).toISOString() };
}

/** A chip for each of a trip's longest halts that has no place yet. `onPick` gets its share of the way. */
export function HaltChips({ trip, trail, onPick }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { pins } = usePlacesOf(trip);
  const halts = useMemo(
    () =>
      unnamedHalts(trail, pins)
        .sort((a, b) => b.seconds - a.seconds)
        .slice(0, MOST_HALTS)
        .sort((a, b) => a.middle.ts - b.middle.ts),
    [trail, pins],
  );
  if (!halts.length || trip.isUntimed) return null;
  return (
    <FieldFrame label={t('places.halts')}>
      <Row wrap>
        {halts.map(({ middle, seconds }) => {
          const share = middle.metres / trail.at(-1).metres || 0;
          const label = dotted(
            format.duration(seconds),
            t('places.haltAt', { distance: format.distance(trip.distanceKm * share) }),
          );
          return <Chip key={middle.ts} label={label} onPress={() => onPick(share)} />;
        })}
      </Row>
    </FieldFrame>
  );
}

/** Where a place is on its trip. The `value` is a share of the way, or null for where the `place` already is. */
export default function PositionField({ trip, track: { trail, lines }, place, value, onChange }) {
  const { t } = useTranslation('trips');
  const { pins } = usePlacesOf(trip);
  const others = useMemo(() => pins.filter(({ id }) => id !== place?.id), [pins, place]);
  const savedAt = place && isPosition(place) ? place : null;
  const savedShare = useMemo(() => (savedAt ? shareNearest(trail, savedAt) : 0), [trail, savedAt]);
  return (
    <>
      <RouteCard
        height={180}
        lines={lines}
        places={others}
        marker={value === null ? savedAt : pointAlong(trail, value)}
      >
        <RouteSlider
          trip={trip}
          trail={trail}
          label={t('places.position')}
          value={value ?? savedShare}
          onChange={onChange}
        />
      </RouteCard>
      <HaltChips trip={trip} trail={trail} onPick={onChange} />
    </>
  );
}
