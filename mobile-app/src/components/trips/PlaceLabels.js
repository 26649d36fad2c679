import { useMemo } from 'react';
import { useTownsAlong } from '../../hooks/trips/useTowns';
import { BORDER, makeStyles, radius, space } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import { PLACE_ICONS } from './placeIcons';
import { LABEL_HEIGHT, placeLabelBoxes } from './placeLabelBoxes';

/** The names on a drawing: its saved places, and then the towns along its lines where there is room. */
export default function PlaceLabels({ places, lines, drawn, frame }) {
  const styles = useStyles();
  const towns = useTownsAlong(lines);
  const labels = useMemo(
    () => placeLabelBoxes([...places, ...towns.map((town) => ({ ...town, isTown: true }))], drawn, frame),
    [places, towns, drawn, frame],
  );
  return labels.map(({ place, box }, index) => (
    <Row key={index} gap="xs" style={[styles.label, !place.isTown && styles.pill, box]}>
      {!place.isTown && <Icon icon={PLACE_ICONS[place.category] ?? PLACE_ICONS.other} size={14} />}
      <Text variant="tag" color={place.isTown ? 'quiet' : 'text'} numberOfLines={1} maxFontSizeMultiplier={1}>
        {place.name}
      </Text>
    </Row>
  ));
}

const useStyles = makeStyles((colors) => ({
  label: { position: 'absolute', height: LABEL_HEIGHT, justifyContent: 'center' },
  pill: {
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    borderWidth: BORDER,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
