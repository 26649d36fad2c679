import { decodeRoute } from '@pahiya/core/trips';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import RouteDrawing from '../../components/trips/RouteDrawing';
import useFormat from '../../hooks/useFormat';
import { radius, space } from '../../theme';

/** A shared trip's figures and line. */
export default function StoryCard({ story, vehicle }) {
  const { t } = useTranslation('community');
  const format = useFormat();
  const figureSize = useWindowDimensions().width < 360 ? 'title' : 'figure';
  const { distanceKm, movingSeconds, route, places } = story;
  const lines = useMemo(() => decodeRoute(route), [route]);
  const facts = [
    movingSeconds && format.duration(movingSeconds),
    places.length && t('story.places', { count: places.length }),
    vehicle?.model,
  ];

  return (
    <HeroCard style={styles.card}>
      <Figure
        grow
        size={distanceKm ? figureSize : 'heading'}
        label={t('kinds.tripStory')}
        value={distanceKm ? format.distance(distanceKm) : t('story.short')}
        note={facts.filter(Boolean).join(' · ')}
      />
      {lines.length > 0 && <RouteDrawing thumbnail lines={lines} places={places} style={styles.route} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.xs, borderRadius: radius.md },
  route: { width: 96, height: 96 },
});
