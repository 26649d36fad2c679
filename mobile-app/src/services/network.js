import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// On iOS, NetInfo would otherwise keep asking Google whether the internet is there. A sync finds that out.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS tells an app of no change that happens while it is in the background.
AppState.addEventListener('change', (state) => state === 'active' && NetInfo.refresh());

export default {
  /** Tells `listener` whether there is a connection, now and on each change. Gives a function that stops it. */
  watch: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
