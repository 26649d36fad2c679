import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import usePagerGestures from '../../hooks/photos/usePagerGestures';
import PhotoPage from './PhotoPage';

/** Shows the photo at `index` of `ids`, with its neighbours ready on each side. */
export default function PhotoPager({ ids, index, onTurn }) {
  const { t } = useTranslation('photos');
  const [frame, setFrame] = useState(useWindowDimensions());
  const [shapes, setShapes] = useState({});
  const id = ids[index];
  const { gesture, ...motion } = usePagerGestures({
    id,
    index,
    count: ids.length,
    frame,
    photo: shapes[id] ?? frame,
    onTurn,
  });
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width && setFrame({ width: layout.width, height: layout.height });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View testID="photo-pager" collapsable={false} onLayout={measure} style={styles.frame}>
          {[index - 1, index, index + 1]
            .filter((page) => ids[page])
            .map((page) => (
              <PhotoPage
                key={ids[page]}
                id={ids[page]}
                label={t('photoOf', { place: page + 1, total: ids.length })}
                page={page}
                isOpen={page === index}
                width={frame.width}
                onShape={(shape) => setShapes((known) => ({ ...known, [ids[page]]: shape }))}
                {...motion}
              />
            ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
