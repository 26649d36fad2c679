import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import ScreenBoundary from '../components/ScreenBoundary';

/** A browser would otherwise go on styling and painting a screen, or a tab, that lies under another. */
export function HiddenWhenCovered({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

/**
 * Under an opaque screen the stack sets `display: none`. A list there measures its rows as having no height, and goes
 * on to draw all of them. So covered screens stay laid out, as on a phone, and are only made invisible.
 */
export const STACK_PROPS = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => (
    <HiddenWhenCovered>
      <ScreenBoundary>{children}</ScreenBoundary>
    </HiddenWhenCovered>
  ),
};

// `visibility` is inherited, so changing it restyles the whole screen. Safari has nothing better before version 18.
const covered = CSS.supports('content-visibility', 'hidden')
  ? { contentVisibility: 'hidden' }
  : { visibility: 'hidden' };
const styles = StyleSheet.create({ screen: { flex: 1 }, covered });
