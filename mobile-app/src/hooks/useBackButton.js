import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isOn`, Android's Back calls `onBack` and does not leave the screen. */
export default function useBackButton(isOn, onBack) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isOn || Platform.OS !== 'android') return undefined;
    const press = BackHandler.addEventListener('hardwareBackPress', () => (goBack(), true));
    return () => press.remove();
  }, [isOn]);
}
