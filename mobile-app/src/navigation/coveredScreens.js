import ScreenBoundary from '../components/ScreenBoundary';

/** How the stack treats a screen that another covers. A phone keeps it laid out by itself. */
export const STACK_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
};
