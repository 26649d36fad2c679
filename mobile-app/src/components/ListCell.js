// Runs the library with this module, so that a screen which is readied ahead has it ready too. Beside the named
// import in List.js, Metro would put this off until the first list is drawn.
import '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A List's row. A browser reports layout late, and FlashList throws if it hears of a row that has gone meanwhile. */
export default function ListCell({ onLayout, index: _, ...props }) {
  const current = useRef(null);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = null);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => current.current?.(event)} />;
}
