import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** For a screen that is dark in either theme. A covered screen stays mounted, so it holds only while in front. */
export default function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}
