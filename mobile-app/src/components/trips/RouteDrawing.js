import { bridgesOf } from '@pahiya/core/trips';
import { fitRoute } from '@pahiya/core/trips/drawing';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../theme';
import PlaceLabels from './PlaceLabels';
import ScaleBar from './ScaleBar';

const NONE = [];
const THUMBNAIL = { width: 100, height: 100 };
const GRID = 56;
const CLEAR_OF_SCALE = 40;

const ticks = (length) => Array.from({ length: Math.floor(length / GRID) }, (_, index) => (index + 1) * GRID);
const gridOf = ({ width, height }) =>
  [...ticks(width).map((x) => `M${x} 0V${height}`), ...ticks(height).map((y) => `M0 ${y}H${width}`)].join('');

function layOut(lines, places, frame) {
  const positions = [...lines.flat(), ...places];
  if (!positions.length || !frame) return null;
  const margin = frame === THUMBNAIL ? 15 : Math.min(CLEAR_OF_SCALE, Math.min(frame.width, frame.height) / 4);
  const fit = fitRoute(positions, frame, margin);
  return { ...fit, positions, route: fit.pathOf(lines), bridges: fit.pathOf(bridgesOf(lines)) };
}

/**
 * A route with no map under it. `lines` are lists of `{ lat, lng }`, and `style` gives the size and the ground.
 * A `thumbnail` is only the line and its places, and an `overview` adds only names. `marker` is where the vehicle is.
 */
export default function RouteDrawing({
  lines,
  places = NONE,
  marker,
  thumbnail,
  overview,
  lineWidth = thumbnail ? 4.5 : 5,
  style,
}) {
  const { t } = useTranslation('trips');
  const colors = useColors();
  const [measured, setMeasured] = useState(null);
  const frame = thumbnail ? THUMBNAIL : measured;
  const drawn = useMemo(() => layOut(lines, places, frame), [lines, places, frame]);

  // A browser measures a screen that is hidden behind another as empty.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setMeasured(layout);
  const access = thumbnail ? { 'aria-hidden': true } : { role: 'img', 'aria-label': t('route'), onLayout: measure };

  function dot(position, r, fill, props) {
    if (!position) return null;
    const { x, y } = drawn.pixelOf(position);
    return <Circle cx={x} cy={y} r={r} fill={fill} {...props} />;
  }
  const isMap = !thumbnail && !overview;
  const rim = { stroke: colors.onAction, strokeWidth: thumbnail ? 1 : 2 };

  return (
    <View style={[styles.frame, style]} {...access}>
      {frame && (
        <Svg width="100%" height="100%" viewBox={`0 0 ${frame.width} ${frame.height}`} style={StyleSheet.absoluteFill}>
          {isMap && <Path d={gridOf(frame)} stroke={colors.hairline} />}
          {drawn && (
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              <Path d={drawn.bridges} stroke={colors.quiet} strokeWidth={3} strokeDasharray="2 8" />
              <Path d={drawn.route} stroke={colors.action} strokeWidth={lineWidth} />
              {places.map((place, index) => (
                <G key={index}>{dot(place, thumbnail ? lineWidth + 0.5 : 7, colors.highlight, rim)}</G>
              ))}
              {isMap && (
                <G>
                  {dot(lines[0]?.[0], 7, colors.good, rim)}
                  {dot(lines.at(-1)?.at(-1), 7, colors.bad, rim)}
                  {dot(marker, 22, colors.glow)}
                  {dot(marker, 9, colors.knob, { stroke: colors.action, strokeWidth: 4 })}
                </G>
              )}
            </G>
          )}
        </Svg>
      )}
      {drawn && !thumbnail && (
        <>
          <PlaceLabels places={places} lines={lines} drawn={drawn} frame={frame} />
          {isMap && <ScaleBar metresPerPixel={drawn.metresPerPixel} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
