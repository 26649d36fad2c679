import { BORDER, makeStyles, radius, space } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import { PLACE_ICONS } from './placeIcons';

const HEIGHT = 28;

/** Names beside the places on a drawing, each on its roomier side. One that would cover another is left out. */
export default function PlaceLabels({ places, pixelOf, width }) {
  const styles = useStyles();
  const labels = [];
  for (const place of places.filter(({ name }) => name)) {
    const { x, y } = pixelOf(place);
    if (labels.every((label) => Math.abs(label.y - y) > HEIGHT)) labels.push({ place, x, y });
  }

  return labels.map(({ place, x, y }) => {
    const inset = Math.min(x, width - x) + space.md;
    const position = { top: y - HEIGHT / 2, [x > width / 2 ? 'right' : 'left']: inset, maxWidth: width / 2 - space.xl };
    return (
      <Row key={y} gap="xs" style={[styles.label, position]}>
        <Icon icon={PLACE_ICONS[place.category] ?? PLACE_ICONS.other} size={14} />
        <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {place.name}
        </Text>
      </Row>
    );
  });
}

const useStyles = makeStyles((colors) => ({
  label: {
    position: 'absolute',
    height: HEIGHT,
    paddingHorizontal: space.sm,
    borderRadius: radius.full,
    borderWidth: BORDER,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
