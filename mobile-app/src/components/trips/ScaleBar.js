import { View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { BORDER, makeStyles, space } from '../../theme';
import Text from '../Text';

const WIDEST = 90;

export default function ScaleBar({ metresPerPixel }) {
  const styles = useStyles();
  const format = useFormat();
  const most = (WIDEST * metresPerPixel) / 1000 / format.kmPerUnit;
  const power = 10 ** Math.floor(Math.log10(most));
  const round = ([5, 2].find((step) => step * power <= most) ?? 1) * power;
  return (
    <View style={styles.scale}>
      <Text variant="small" color="quiet">
        {format.distance(round * format.kmPerUnit, 3)}
      </Text>
      <View style={[styles.bar, { width: (WIDEST * round) / most }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  scale: { position: 'absolute', right: space.lg, bottom: space.sm, alignItems: 'center' },
  bar: { height: 6, borderWidth: BORDER, borderTopWidth: 0, borderColor: colors.quiet },
}));
