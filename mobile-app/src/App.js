import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import DialogHost from './components/DialogHost';
import ErrorBoundary from './components/ErrorBoundary';
import { useLanguageReady } from './hooks/useLanguage';
import useLaunch from './hooks/useLaunch';
import { Services } from './hooks/useServices';
import LazySignedInApp, { loadSignedInApp } from './navigation/LazySignedInApp';
import SignInScreen from './screens/auth/SignInScreen';
import LaunchProblemScreen from './screens/launch/LaunchProblemScreen';
import { COLUMN_WIDTH, FONT_FILES, makeStyles, Scheme } from './theme';

// The link of a visitor who stays this long at Sign-in is idle, so a browser stores the release meanwhile.
const LINGERING_MS = 12_000;

const InChosenLanguage = ({ children }) => useLanguageReady() && children;

// LazySignedInApp tries again when it is needed.
const ignoreFailure = () => {};

function SignIn({ services }) {
  useEffect(() => {
    const stop = new AbortController();
    loadSignedInApp(services).then(({ warmUp }) => warmUp(services, stop.signal), ignoreFailure);
    return () => stop.abort();
  }, [services]);
  useEffect(() => {
    const storeRelease = () => loadSignedInApp(services).then(services.webApp?.storeRelease, ignoreFailure);
    const timer = setTimeout(storeRelease, LINGERING_MS);
    return () => clearTimeout(timer);
  }, [services]);
  return <SignInScreen />;
}

function Content({ services }) {
  const styles = useStyles();
  const { stage, retry } = useLaunch(services);
  useEffect(() => {
    if (services.webApp?.isStored) loadSignedInApp(services).catch(ignoreFailure);
  }, [services]);
  const user = useStore(services.session.state, (state) => state.user);
  // The released page declares smaller copies of the fonts itself.
  const [hasFonts, fontError] = useFonts(services.webApp ? {} : FONT_FILES);
  // A browser draws with its own font until ours arrive. A phone reads them from the app, and must have them first.
  const canDraw = stage !== 'opening' && (hasFonts || Boolean(fontError) || Platform.OS === 'web');

  return (
    <View style={styles.page}>
      <View style={styles.column}>
        {canDraw && (
          <InChosenLanguage>
            {stage !== 'open' && <LaunchProblemScreen problem={stage} onRetry={retry} />}
            {stage === 'open' && (
              <ErrorBoundary
                key={user?.id}
                fallback={(reset) => <LaunchProblemScreen problem="failed" onRetry={reset} />}
              >
                {user ? <LazySignedInApp user={user} /> : <SignIn services={services} />}
                <DialogHost />
              </ErrorBoundary>
            )}
          </InChosenLanguage>
        )}
      </View>
    </View>
  );
}

export default function App({ services }) {
  const theme = useStore(services.preferences.state, (state) => state.theme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'device' ? deviceScheme : theme;

  // The phone draws the keyboard, the calendar and its navigation buttons, and must know the theme to match it.
  useEffect(() => {
    if (Platform.OS !== 'web') Appearance.setColorScheme(theme === 'device' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <Services value={services}>
      <Scheme value={scheme}>
        <SafeAreaProvider>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <Content services={services} />
        </SafeAreaProvider>
      </Scheme>
    </Services>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
}));
