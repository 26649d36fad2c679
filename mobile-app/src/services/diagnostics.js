import { Share } from 'react-native';

export default {
  /** Tells `listener` of each error that nothing caught. Gives a function that stops it. */
  watchErrors(listener) {
    const { __DEV__: isDevelopment, ErrorUtils, HermesInternal } = globalThis;
    // React Native follows rejected promises only in development, and Hermes has room for one follower.
    if (!isDevelopment) {
      HermesInternal.enablePromiseRejectionTracker({
        allRejections: true,
        onUnhandled: (id, error) => listener(error),
      });
    }
    const previous = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      listener(error);
      previous(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(previous);
  },

  /** Hands the problem log's text to an app that the owner picks. */
  share: (text) => Share.share({ message: text }),
};
