import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import ScreenBoundary from '../components/ScreenBoundary';
import { TABS } from './areas';
import { HiddenWhenCovered } from './coveredScreens';
import { componentOf } from './lazyScreens';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

// The tab bar already clears the home bar, so the screens above it must not.
function AboveTabBar({ children }) {
  return <SafeAreaInsetsContext value={{ ...useSafeAreaInsets(), bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <AboveTabBar>
          <HiddenWhenCovered>
            <ScreenBoundary>{children}</ScreenBoundary>
          </HiddenWhenCovered>
        </AboveTabBar>
      )}
      tabBar={(props) => <TabBar tabs={TABS} {...props} />}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} getComponent={() => componentOf(tab)} />
      ))}
    </Tabs.Navigator>
  );
}
