import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, startTransition, useEffect, useMemo, useState } from 'react';
import ErrorBoundary from '../components/ErrorBoundary';
import { useUser } from '../hooks/useAccount';
import { useReturnToDraft } from '../hooks/useFormDraft';
import { useFuelPrices } from '../hooks/useFuelPrice';
import { useAccountLanguage, useFreshProfile } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import { useColors, useScheme } from '../theme';
import { GATES, HOSTS, SCREENS, TABS } from './areas';
import { STACK_PROPS } from './coveredScreens';
import { takeFirstStop } from './firstStop';
import { componentOf, prepareScreens } from './lazyScreens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const pathsOf = (screens) => Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const linking = {
  prefixes: ['pahiya://'],
  config: { path: 'app', initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) } },
  // The app's own address names no screen, so an ordinary launch need not build a pattern for each of them.
  getStateFromPath: (path, config) => (path === '/app/' ? undefined : getStateFromPath(path, config)),
};

/** Once Garage is on screen, fetches the other screens and has a browser store the release. */
function usePreparedScreens() {
  const services = useServices();
  useEffect(() => {
    const stop = new AbortController();
    prepareScreens(services, stop.signal).then(services.webApp?.storeRelease);
    return () => stop.abort();
  }, [services]);
}

function Hosts() {
  useFreshProfile();
  useAccountLanguage();
  useFuelPrices();
  useReturnToDraft();
  usePreparedScreens();
  return HOSTS.map((Host, index) => (
    <ErrorBoundary key={index} place="background">
      <Host />
    </ErrorBoundary>
  ));
}

const Screens = memo(function Screens({ gate }) {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      {(gate ? [gate] : [{ name: 'Tabs', component: TabNavigator }, ...SCREENS]).map((route) => (
        <Stack.Screen key={route.name} name={route.name} getComponent={() => componentOf(route)} />
      ))}
    </Stack.Navigator>
  );
});

/** A new theme has every navigator draw its screens' frames again. */
function useNavigationTheme() {
  const colors = useColors();
  const dark = useScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card, border: colors.hairline },
    }),
    [colors, dark],
  );
}

export default function MainNavigator() {
  const user = useUser();
  const theme = useNavigationTheme();
  const container = useNavigationContainerRef();
  const [readyFor, setReadyFor] = useState(null);
  const gate = GATES.find(({ when }) => when(user));
  const stage = gate?.name ?? 'app';

  function onReady() {
    // The hosts draw nothing, so the first screen does not wait for them.
    startTransition(() => setReadyFor(stage));
    const firstStop = !gate && takeFirstStop();
    // In a browser the Garage must be in the history first, or Back would leave the site.
    if (firstStop) setTimeout(() => container.navigate(firstStop));
  }

  return (
    <NavigationContainer
      key={stage}
      ref={container}
      theme={theme}
      linking={gate ? undefined : linking}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Screens gate={gate} />
      {!gate && readyFor === stage && <Hosts />}
    </NavigationContainer>
  );
}
