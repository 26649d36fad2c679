import { decodeRoute } from '@pahiya/core/trips';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import useFormat from '../../hooks/useFormat';
import { makeStyles, Scheme, space, useColors } from '../../theme';
import VehicleArt from '../garage/VehicleArt';
import Logo from '../Logo';
import Photo from '../photos/Photo';
import Row from '../Row';
import Stack from '../Stack';
import Text from '../Text';
import RouteDrawing from './RouteDrawing';

const PICTURE_RATIO = 10 / 7;
// The card is a picture of a fixed shape, so its words do not grow with the phone's text size.
const FIXED = { maxFontSizeMultiplier: 1 };

const LONGEST_TITLE = 100;

const shortened = (title) =>
  [...title].length > LONGEST_TITLE ? `${[...title].slice(0, LONGEST_TITLE).join('')}…` : title;

function Scenery({ vehicleType }) {
  const styles = useStyles();
  const { sky, rock, snow, road } = useColors().scenery;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 300 210" preserveAspectRatio="none">
        <Rect width={300} height={210} fill={sky} />
        <Path d="M0 158 58 66l42 58 60-92 54 88 42-48 44 60v78H0z" fill={rock} />
        <Path d="m160 32 20 33-10-2-9 11-9-13-13 3z" fill={snow} />
        <Path d="M0 179q150-36 300 0v31H0z" fill={road} />
      </Svg>
      <VehicleArt bare type={vehicleType} style={styles.vehicle} />
    </View>
  );
}

/** A browser's capture ignores `object-fit` and would stretch the photo, so it keeps its own shape and overflows. */
function CroppedPhoto({ id, fallback }) {
  const [ratio, setRatio] = useState(PICTURE_RATIO);
  const percent = (share) => `${100 * Math.max(1, share)}%`;
  const size = { width: percent(ratio / PICTURE_RATIO), height: percent(PICTURE_RATIO / ratio) };
  return (
    <Photo
      id={id}
      size="display"
      fallback={fallback}
      style={size}
      onLoad={({ source }) => setRatio(source.width / source.height)}
    />
  );
}

/** The picture of a story that goes to other apps. `ref` is the view to capture. */
export default function ShareCard({ story, title, byline, photoId, vehicleType, ref }) {
  const styles = useStyles();
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { distanceKm, movingSeconds, route, places } = story;
  const lines = useMemo(() => decodeRoute(route), [route]);
  const facts = [
    movingSeconds && format.duration(movingSeconds),
    places.length && t('places.count', { count: places.length }),
  ];
  const scenery = <Scenery vehicleType={vehicleType} />;

  return (
    <View ref={ref} testID="share-card" collapsable={false} style={styles.card}>
      <View style={styles.picture}>
        {photoId ? <CroppedPhoto key={photoId} id={photoId} fallback={scenery} /> : scenery}
      </View>
      <Scheme value="dark">
        <View style={styles.words}>
          <Text variant="title" {...FIXED}>
            {shortened(title)}
          </Text>
          <Text variant="small" color="quiet" {...FIXED}>
            {byline}
          </Text>
          <Row gap="none" style={styles.figures}>
            <Stack gap="none" grow>
              <Text variant={distanceKm ? 'figure' : 'heading'} {...FIXED}>
                {distanceKm ? format.distance(distanceKm, distanceKm < 100 ? 1 : 0) : t('community:story.short')}
              </Text>
              <Text variant="small" color="quiet" {...FIXED}>
                {facts.filter(Boolean).join(' · ')}
              </Text>
            </Stack>
            {lines.length > 0 && (
              <RouteDrawing thumbnail lines={lines} places={places} lineWidth={2.5} style={styles.route} />
            )}
          </Row>
          <Row>
            <Logo size={26} />
            <Text variant="name" {...FIXED}>
              Pahiya
            </Text>
          </Row>
        </View>
      </Scheme>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { backgroundColor: colors.onAction },
  picture: { aspectRatio: PICTURE_RATIO, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  vehicle: { position: 'absolute', left: '29%', bottom: '3%', width: '46%', height: '40%' },
  words: { padding: space.xl },
  figures: { minHeight: 120 },
  route: { width: '42%', aspectRatio: 1 },
}));
