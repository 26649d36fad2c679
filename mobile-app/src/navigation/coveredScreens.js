import ScreenBoundary from '../components/ScreenBoundary';

/** A phone hides a covered tab by itself. */
export const HiddenWhenCovered = ({ children }) => children;

/** How the stack treats a screen that another covers. A phone keeps it laid out by itself. */
export const STACK_PROPS = {
  // From iOS 26 a swipe anywhere would go back, and take over sliders and photo swipes. The edge still does.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
};
