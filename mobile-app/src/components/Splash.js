import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Loading from './Loading';
import Logo from './Logo';

const SLOW_MS = 1000;

/** Stands in while the app opens. A spinner's frames would slow that down, so one comes only if it drags on. */
export default function Splash() {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isSlow) return <Loading />;
  return (
    <View style={styles.splash}>
      <Logo size={72} />
    </View>
  );
}

const styles = StyleSheet.create({ splash: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
