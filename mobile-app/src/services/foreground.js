import { AppState } from 'react-native';

/** Whether the app is in front. In a browser, that is whether its tab is visible. */
export default {
  isActive: () => AppState.currentState === 'active',

  /** Tells `listener` on each change. Gives a function that stops it. */
  watch(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
