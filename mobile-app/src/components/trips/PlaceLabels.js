import { useMemo } from 'react';
import { BORDER, makeStyles, radius, space } from '../../theme';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';
import { PLACE_ICONS } from './placeIcons';
import { LABEL_HEIGHT, placeLabelBoxes } from './placeLabelBoxes';

export default function PlaceLabels({ places, drawn, frame }) {
  const styles = useStyles();
  const labels = useMemo(() => placeLabelBoxes(places, drawn, frame), [places, drawn, frame]);
  return labels.map(({ place, box }, index) => (
    <Row key={index} gap="xs" style={[styles.label, box]}>
      <Icon icon={PLACE_ICONS[place.category] ?? PLACE_ICONS.other} size={14} />
      <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={1}>
        {place.name}
      </Text>
    </Row>
  ));
}

const useStyles = makeStyles((colors) => ({
  label: {
    position: 'absolute',
    height: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.full,
    borderWidth: BORDER,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
