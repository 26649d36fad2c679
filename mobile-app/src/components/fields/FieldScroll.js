import { createContext, useEffect, useMemo, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';

// Room for a field's label above it, and for its error or first suggestions below.
const ABOVE = 28;
const BELOW = 56;

/** `show(view)` scrolls a field to the top. `follow(view)` keeps one above the keyboard until what it gives is called. */
export const Scroller = createContext(null);

/** A ScrollView that the fields inside it can steer. */
export default function FieldScroll(props) {
  const scroll = useRef(null);
  const now = useRef({ followed: null, offset: 0, height: 0 });

  const scroller = useMemo(() => {
    const measure = (field, tell) =>
      field.measureLayout(scroll.current.getInnerViewRef(), (left, top, width, height) =>
        tell(Math.max(0, top - ABOVE), top + height + BELOW),
      );

    function reveal(change) {
      const { followed, offset, height } = Object.assign(now.current, change);
      if (!followed || !Keyboard.isVisible()) return;
      measure(followed, (top, bottom) => {
        const y = Math.min(top, Math.max(offset, bottom - height));
        if (y !== offset) scroll.current.scrollTo({ y });
      });
    }

    return {
      reveal,
      show: (field) => measure(field, (y) => scroll.current?.scrollTo({ y })),
      follow(field) {
        reveal({ followed: field });
        return () => reveal({ followed: null });
      },
    };
  }, []);

  useEffect(() => {
    const opening = Keyboard.addListener('keyboardDidShow', () => scroller.reveal());
    return () => opening.remove();
  }, [scroller]);

  return (
    <Scroller value={scroller}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => (now.current.offset = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => scroller.reveal({ height: nativeEvent.layout.height })}
        {...props}
      />
    </Scroller>
  );
}
