import { createContext, useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView } from 'react-native';

// Room for a field's label above it, and for its error or first suggestions below.
const ABOVE = 28;
const BELOW = 56;

/** A function that takes the view of the field in focus, and gives one that lets it go. */
export const FollowField = createContext(null);

/** A ScrollView that keeps the field being typed in above a phone's keyboard. */
export default function FieldScroll(props) {
  const scroll = useRef(null);
  const seen = useRef({ field: null, offset: 0, height: 0 });

  const reveal = useCallback((change) => {
    const { field, offset, height } = Object.assign(seen.current, change);
    if (!field || !Keyboard.isVisible()) return;
    field.measureLayout(scroll.current.getInnerViewRef(), (left, top, fieldWidth, fieldHeight) => {
      const y = Math.min(top - ABOVE, top + fieldHeight + BELOW - height);
      if (y > offset) scroll.current.scrollTo({ y });
    });
  }, []);

  const follow = useCallback(
    (field) => {
      reveal({ field });
      return () => reveal({ field: null });
    },
    [reveal],
  );

  useEffect(() => {
    const opening = Keyboard.addListener('keyboardDidShow', () => reveal());
    return () => opening.remove();
  }, [reveal]);

  return (
    <FollowField value={follow}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => (seen.current.offset = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => reveal({ height: nativeEvent.layout.height })}
        {...props}
      />
    </FollowField>
  );
}
