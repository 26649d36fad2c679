import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { useColors } from '../../theme';

const TANKS_SHOWN = 12;
const HEIGHT = 72;
const INSET = 5;
const RISE = 44;

/** What each of the last tanks gave, as a line. */
export default function MileageTrend({ trend, fuel }) {
  const { t } = useTranslation('expenses');
  const [colors, format] = [useColors(), useFormat()];
  const [width, setWidth] = useState(0);
  const tanks = trend.slice(-TANKS_SHOWN);
  const figures = tanks.map(({ kmPerUnit }) => kmPerUnit);
  const [worst, best] = [Math.min(...figures), Math.max(...figures)];
  // The scale spans at least a tenth of the figure, so that a steady vehicle draws a steady line.
  const span = Math.max(best - worst, best / 10);
  const points = figures.map((figure, index) => [
    INSET + (index * (width - 2 * INSET)) / (figures.length - 1),
    INSET + ((best - figure) / span) * RISE,
  ]);
  const [lastX, lastY] = points.at(-1);
  const range = t('mileage.range', { worst: format.distanceValue(worst, 1), best: format.mileage(best, fuel) });

  return (
    <Stack gap="xs">
      <View
        accessible
        role="img"
        aria-label={range}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Polygon points={[[INSET, HEIGHT], ...points, [lastX, HEIGHT]].join(' ')} fill={colors.tint} />
            <Polyline
              points={points.join(' ')}
              fill="none"
              stroke={colors.outline}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            <Circle cx={lastX} cy={lastY} r={4} fill={colors.outline} />
          </Svg>
        )}
      </View>
      <Row between>
        {[tanks[0], tanks.at(-1)].map(({ id, date, kmPerUnit }, index) => (
          <Text key={id} variant="small" color="quiet" align={index ? 'right' : 'left'}>
            {`${format.mileage(kmPerUnit, fuel)}\n${format.day(date)}`}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
