import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import IconButton from '../../components/IconButton';
import usePagerGestures from '../../hooks/photos/usePagerGestures';
import { WHOLE } from '../../libs/photos/zoom';
import { space } from '../../theme';

export function PagerArrows({ ids, index, onTurn }) {
  const { t } = useTranslation('photos');
  const arrow = (icon, label, page) => (
    <IconButton icon={icon} label={label} disabled={!ids[page]} onPress={() => onTurn(page)} />
  );
  if (ids.length < 2) return null;
  return (
    <>
      {arrow(ChevronLeft, t('viewer.previous'), index - 1)}
      {arrow(ChevronRight, t('viewer.next'), index + 1)}
    </>
  );
}

/** One page, placed by the pager's `position` and, if it is the open one, by its `view`. */
function Slide({ page, isOpen, width, position, view, children }) {
  const placed = useAnimatedStyle(() => {
    const { scale, x, y } = isOpen ? view.get() : WHOLE;
    const start = (page - position.get()) * (width + space.lg);
    return { transform: [{ translateX: start + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, placed]}>
      {children}
    </Animated.View>
  );
}

/**
 * Shows the page at `index` of `ids`, with its neighbours ready on each side. `renderPage(page, { isOpen, onShape })`
 * draws one, which tells `onShape` its picture's width and height.
 */
export default function PhotoPager({ ids, index, onTurn, renderPage }) {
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
              <Slide key={ids[page]} page={page} isOpen={page === index} width={frame.width} {...motion}>
                {renderPage(page, {
                  isOpen: page === index,
                  onShape: ({ width, height }) => setShapes((known) => ({ ...known, [ids[page]]: { width, height } })),
                })}
              </Slide>
            ))}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
