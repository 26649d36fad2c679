import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { TYPE, useColors } from '../../theme';

const HEIGHT = 140;
const TOP = 10;
const FLOOR = HEIGHT - 24;
const DIGIT_WIDTH = 7.5;
const LABEL_WIDTH = 38;
const WIDEST_BAR = 36;

/** Round figures for the grid, from at or below `least` to at or above `most`. */
function gridOf(least, most) {
  const rough = (most - least) / 3;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = Math.max(1, power * [1, 2, 5, 10].find((times) => times * power >= rough));
  const first = Math.floor(least / step);
  return Array.from({ length: Math.ceil(most / step) - first + 1 }, (_, index) => (first + index) * step);
}

/**
 * A figure over time, as bars that stand on zero or as a line. `points` are `{ label, value }`, at least one above zero,
 * and a line passes over any with no value. `show` words a value.
 */
export default function TrendChart({ points, isLine, color, show }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const known = points.map((point, index) => ({ ...point, index })).filter(({ value }) => value > 0);
  const values = known.map(({ value }) => value);
  const most = Math.max(...values);
  // A line's scale spans at least a tenth of the figure, so that a steady one draws a steady line.
  const grid = gridOf(isLine ? Math.min(most * 0.9, ...values) : 0, most);
  const left = DIGIT_WIDTH * (show(grid.at(-1)).length + 1);
  const slot = (width - left) / points.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.7);
  const xOf = (index) => left + slot * (index + 0.5);
  const yOf = (value) => FLOOR - ((FLOOR - TOP) * (value - grid[0])) / (grid.at(-1) - grid[0]);
  const lettering = { fill: colors.quiet, fontFamily: TYPE.small.fontFamily, fontSize: TYPE.small.fontSize };

  return (
    <View
      accessible
      role="img"
      aria-label={known.map(({ label, value }) => `${label}: ${show(value)}`).join(', ')}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {grid.map((value) => (
            <G key={value}>
              <Line x1={left} x2={width} y1={yOf(value)} y2={yOf(value)} stroke={colors.hairline} />
              <SvgText x={left - DIGIT_WIDTH} y={yOf(value) + 4} textAnchor="end" {...lettering}>
                {show(value)}
              </SvgText>
            </G>
          ))}
          {isLine && (
            <Polyline
              points={known.map(({ index, value }) => [xOf(index), yOf(value)]).join(' ')}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          )}
          {known.map(({ index, value }) =>
            isLine ? (
              <Circle key={index} cx={xOf(index)} cy={yOf(value)} r={4} fill={color} />
            ) : (
              <Rect
                key={index}
                x={xOf(index) - barWidth / 2}
                y={yOf(value)}
                width={barWidth}
                height={FLOOR - yOf(value)}
                rx={3}
                fill={color}
              />
            ),
          )}
          {points.map(
            ({ label }, index) =>
              index % Math.ceil(LABEL_WIDTH / slot) === 0 && (
                <SvgText key={index} x={xOf(index)} y={HEIGHT - 6} textAnchor="middle" {...lettering}>
                  {label}
                </SvgText>
              ),
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
