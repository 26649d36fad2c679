import { boundsOf, bridgesOf } from '@pahiya/core/trips';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { space, useColors, useScheme } from '../../theme';
import Chip from '../Chip';

const SMALLEST_VIEW_DEGREES = 0.005;
// On iOS dashes are measured in metres, so a long gap would be thousands too small to see. There it is plain grey.
const DASHES = Platform.select({ android: [6, 10] });

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function regionAround(positions) {
  const { southWest, northEast, centre } = boundsOf(positions);
  const spanOf = (axis) => Math.max(SMALLEST_VIEW_DEGREES, 1.4 * (northEast[axis] - southWest[axis]));
  return { ...coordinateOf(centre), latitudeDelta: spanOf('lat'), longitudeDelta: spanOf('lng') };
}

/** Keeps the whole route in view until the owner moves the map. */
export default function GoogleRouteMap({ lines, places, marker, style }) {
  const { t } = useTranslation('trips');
  const colors = useColors();
  const scheme = useScheme();
  const map = useRef(null);
  const [isFollowing, setFollowing] = useState(true);
  const [lastRegion, setLastRegion] = useState(null);
  const region = useMemo(() => regionAround([...lines.flat(), ...places]), [lines, places]);

  useEffect(() => {
    if (isFollowing) map.current?.animateToRegion(region);
  }, [region, isFollowing]);

  const route = useMemo(() => {
    const draw = (kind, look) => (line, index) => (
      <Polyline key={kind + index} coordinates={line.map(coordinateOf)} {...look} />
    );
    return [
      ...bridgesOf(lines).map(draw('gap', { strokeColor: colors.quiet, strokeWidth: 3, lineDashPattern: DASHES })),
      ...lines.map(draw('line', { strokeColor: colors.action, strokeWidth: 5 })),
    ];
  }, [lines, colors]);

  // On Android, react-native-maps overwrites the child at the index where another is inserted, which leaves stale pins
  // and loses lines. So a map's children only ever change their props, and another set of them gets a map of its own.
  // So does another scheme, which Android reads only once.
  const mapKey = [scheme, ...route.map(({ key }) => key), ...places.map(({ id }) => id), Boolean(marker)].join();

  return (
    <View style={[styles.frame, style]}>
      <MapView
        key={mapKey}
        ref={map}
        aria-label={t('route')}
        provider={PROVIDER_GOOGLE}
        initialRegion={isFollowing ? region : (lastRegion ?? region)}
        userInterfaceStyle={scheme}
        toolbarEnabled={false}
        onRegionChangeStart={(_, { isGesture }) => isGesture && setFollowing(false)}
        onRegionChangeComplete={(reached) => setLastRegion(reached)}
        style={StyleSheet.absoluteFill}
      >
        {route}
        {places.map((place) => (
          <Marker key={place.id} coordinate={coordinateOf(place)} title={place.name} pinColor={colors.highlight} />
        ))}
        <Marker coordinate={coordinateOf(lines[0][0])} title={t('map.start')} pinColor={colors.good} />
        {marker ? (
          <Marker coordinate={coordinateOf(marker)} pinColor={colors.action} zIndex={1} />
        ) : (
          <Marker coordinate={coordinateOf(lines.at(-1).at(-1))} title={t('map.end')} pinColor={colors.bad} />
        )}
      </MapView>
      {!isFollowing && (
        <View style={styles.corner}>
          <Chip icon={Scan} label={t('map.wholeRoute')} onPress={() => setFollowing(true)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  corner: { position: 'absolute', right: space.md, bottom: space.sm },
});
