import { Fragment, useMemo } from 'react';
import { View } from 'react-native';
import { useTownsAlong } from '../../hooks/trips/useTowns';
import { BORDER, makeStyles, radius, space } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import { PLACE_ICONS } from './placeIcons';
import { placeLabelBoxes } from './placeLabelBoxes';

const TOWN_SPACING = 44;
const DOT = 9;

/** Of towns that would crowd each other, the one that comes first. */
function spacedOut(towns, { pixelOf }) {
  const isClose = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) < TOWN_SPACING;
  const spaced = [];
  for (const town of towns) {
    if (!spaced.some((other) => isClose(pixelOf(other), pixelOf(town)))) spaced.push({ ...town, isTown: true });
  }
  return spaced;
}

/** The names on a drawing: its saved places, and then the towns along its lines where there is room. */
export default function PlaceLabels({ places, lines, drawn, frame }) {
  const styles = useStyles();
  const towns = useTownsAlong(lines);
  const labels = useMemo(
    () => placeLabelBoxes([...places, ...spacedOut(towns, drawn)], drawn, frame),
    [places, towns, drawn, frame],
  );

  /** A town gets a dot, unless it lies at a place or an end, which have their own. */
  function dotFor(town) {
    const { x, y } = drawn.pixelOf(town);
    const dots = [...places, lines[0][0], lines.at(-1).at(-1)];
    if (dots.map(drawn.pixelOf).some((dot) => Math.hypot(dot.x - x, dot.y - y) < 2 * DOT)) return null;
    return <View style={[styles.dot, { left: x - DOT / 2, top: y - DOT / 2 }]} />;
  }

  return labels.map(({ place, box }, index) => (
    <Fragment key={index}>
      {place.isTown && dotFor(place)}
      <Row gap="xs" style={[styles.label, !place.isTown && styles.pill, box]}>
        {!place.isTown && <Icon icon={PLACE_ICONS[place.category] ?? PLACE_ICONS.other} size={14} />}
        <Text variant="tag" color={place.isTown ? 'quiet' : 'text'} numberOfLines={1} maxFontSizeMultiplier={1}>
          {place.name}
        </Text>
      </Row>
    </Fragment>
  ));
}

const useStyles = makeStyles((colors) => ({
  label: { position: 'absolute', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.quiet,
    backgroundColor: colors.card,
  },
  pill: {
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    borderWidth: BORDER,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
