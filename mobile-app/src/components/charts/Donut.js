import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 168;
const THICKNESS = 22;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 2;

/** `slices` are `{ key, share, color }`, clockwise from the top, with shares that add up to 1. `children` sit in the hole. */
export default function Donut({ slices, children }) {
  const gap = slices.length > 1 ? GAP : 0;
  const startOf = (index) => slices.slice(0, index).reduce((sum, { share }) => sum + share, 0);
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ key, share, color }, index) => (
            <Circle
              key={key}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={THICKNESS}
              strokeDasharray={[Math.max(1, share * AROUND - gap), AROUND]}
              strokeDashoffset={-startOf(index) * AROUND}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
