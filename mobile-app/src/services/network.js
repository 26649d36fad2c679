import NetInfo from '@react-native-community/netinfo';
import { MINUTE_MS } from '@pahiya/core/dates';
import { API_URL } from '../constants/addresses';

// NetInfo would otherwise ask Google whether the internet is there.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityTest: async (response) => response.status === 200,
  reachabilityShortTimeout: 2 * MINUTE_MS,
  reachabilityLongTimeout: 15 * MINUTE_MS,
});

export default {
  /** Tells `listener` whether there is a connection, now and on each change. Gives a function that stops it. */
  watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
