import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import EmptyState from '../../components/EmptyState';
import Loading from '../../components/Loading';
import Photo from '../../components/photos/Photo';
import { useRecord } from '../../hooks/useRecords';
import { WHOLE } from '../../libs/photos/zoom';
import { makeStyles, space } from '../../theme';

/** One photo of the viewer, placed by the pager's `position` and, if it is the open one, by its `view`. */
export default function PhotoPage({ id, label, page, isOpen, width, position, view, onShape }) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const own = useRecord('photo', id);
  const [isLoaded, setLoaded] = useState(false);

  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = isOpen ? view.get() : WHOLE;
    const start = (page - position.get()) * (width + space.lg);
    return { transform: [{ translateX: start + x }, { translateY: y }, { scale }] };
  });

  function onLoad({ source }) {
    setLoaded(true);
    onShape({ width: source.width, height: source.height });
  }

  const cause = own ? (own.blobUrl ? 'offline' : 'elsewhere') : 'gone';
  const missing = (
    <View style={styles.missing}>
      <EmptyState icon={ImageOff} title={t('viewer.missing.title')} message={t(`viewer.missing.${cause}`)} />
    </View>
  );
  return (
    <Animated.View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, placed]}>
      {!isLoaded && <Loading />}
      <Photo
        {...{ id, label, onLoad }}
        size="display"
        fit="contain"
        fallback={missing}
        style={[StyleSheet.absoluteFill, styles.photo]}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles((colors) => ({
  photo: { backgroundColor: 'transparent' },
  missing: { backgroundColor: colors.page },
}));
