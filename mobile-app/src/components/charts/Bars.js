import { View } from 'react-native';
import { makeStyles, space } from '../../theme';
import Row from '../Row';
import Tappable from '../Tappable';
import Text from '../Text';

const SHORTEST = 3;

/**
 * A small chart with no axis. `bars` are `{ key, value, label, spoken }`, and one below zero hangs from the line that
 * the others stand on. With `onPick`, each can be tapped.
 */
export default function Bars({ bars, picked, onPick, height = 60 }) {
  const styles = useStyles();
  const most = Math.max(0, ...bars.map(({ value }) => value));
  const least = Math.min(0, ...bars.map(({ value }) => value));
  const scale = (height - SHORTEST) / (most - least || 1);
  const Column = onPick ? Tappable : View;
  return (
    <Row gap="none" style={styles.chart}>
      {bars.map(({ key, value, label, spoken }) => (
        <Column key={key} style={styles.column} {...(onPick && { 'aria-label': spoken, onPress: () => onPick(key) })}>
          <View style={[styles.room, { height }]}>
            <View
              style={[
                styles.bar,
                key === picked && styles.picked,
                value < 0 && styles.loss,
                { height: SHORTEST + Math.abs(value) * scale, marginBottom: (Math.min(0, value) - least) * scale },
              ]}
            />
          </View>
          <Text
            variant="small"
            color={key === picked ? 'text' : 'quiet'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { marginHorizontal: -space.xs },
  column: { flex: 1, gap: space.xs },
  room: { justifyContent: 'flex-end', paddingHorizontal: space.xs },
  bar: { borderRadius: 6, backgroundColor: colors.quiet, opacity: 0.55 },
  picked: { backgroundColor: colors.action, opacity: 1 },
  loss: { backgroundColor: colors.bad },
}));
