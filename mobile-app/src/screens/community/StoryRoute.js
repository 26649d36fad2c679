import { decodeRoute } from '@pahiya/core/trips';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import RouteDrawing from '../../components/trips/RouteDrawing';
import { PLACE_ICONS } from '../../components/trips/placeIcons';
import { makeStyles, radius } from '../../theme';

/** A shared trip's line at full width, with every place that it names. */
export default function StoryRoute({ story: { route, places } }) {
  const styles = useStyles();
  const { t } = useTranslation('community');
  const lines = useMemo(() => decodeRoute(route), [route]);
  if (!lines.length) return null;
  return (
    <Stack gap="sm">
      <RouteDrawing lines={lines} places={places} style={styles.route} />
      {places.map(({ id, category, name }) => (
        <Row key={id}>
          <Icon icon={PLACE_ICONS[category]} color="link" size={16} />
          <Text>{name}</Text>
        </Row>
      ))}
      <Text variant="small" color="quiet">
        {t('story.trimmed')}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  route: { height: 220, borderRadius: radius.md, backgroundColor: colors.page },
}));
