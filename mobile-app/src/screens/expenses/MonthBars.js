import { View } from 'react-native';
import Row from '../../components/Row';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { makeStyles, space } from '../../theme';

const TALLEST = 60;
const SHORTEST = 3;

/** `bars` are `{ month, amountInr }`. Tapping one picks its month. */
export default function MonthBars({ bars, value, onChange }) {
  const styles = useStyles();
  const format = useFormat();
  const most = Math.max(1, ...bars.map(({ amountInr }) => amountInr));
  return (
    <Row gap="none" style={styles.chart}>
      {bars.map(({ month, amountInr }) => (
        <Tappable
          key={month}
          aria-label={`${format.shortMonth(month)} ${month.slice(0, 4)}: ${format.inr(amountInr)}`}
          onPress={() => onChange(month)}
          style={styles.column}
        >
          <View style={styles.room}>
            <View
              style={[
                styles.bar,
                month === value && styles.picked,
                { height: Math.max(SHORTEST, (TALLEST * amountInr) / most) },
              ]}
            />
          </View>
          <Text variant="small" color={month === value ? 'text' : 'quiet'} align="center" maxFontSizeMultiplier={1.2}>
            {format.shortMonth(month)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { marginHorizontal: -space.xs },
  column: { flex: 1, gap: space.xs },
  room: { height: TALLEST, justifyContent: 'flex-end', paddingHorizontal: space.xs },
  bar: { borderRadius: 6, backgroundColor: colors.quiet, opacity: 0.55 },
  picked: { backgroundColor: colors.action, opacity: 1 },
}));
