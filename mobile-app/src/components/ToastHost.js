import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { makeStyles, radius, space, TARGET, TYPE, useScheme } from '../theme';

/** Draws toasts over its children. They lie on a screen's title, clear of Back and of every figure. */
export default function ToastHost({ children }) {
  const styles = useStyles();
  // Given an offset, the library leaves the status bar out of account.
  const { top } = useSafeAreaInsets();
  return (
    <GestureHandlerRootView>
      {children}
      <Toaster
        theme={useScheme()}
        position="top-center"
        offset={top + space.xs}
        duration={2500}
        visibleToasts={1}
        toastOptions={styles}
      />
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({
  style: {
    minHeight: TARGET + space.sm,
    justifyContent: 'center',
    marginLeft: TARGET + space.xs,
    marginRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  textContainerStyle: { flexDirection: 'row', alignItems: 'center' },
  titleStyle: { ...TYPE.strong, flex: 1, color: colors.text },
  buttonsStyle: { marginTop: 0 },
  actionButtonStyle: { minHeight: TARGET, justifyContent: 'center', borderWidth: 0, backgroundColor: colors.action },
  actionButtonTextStyle: { ...TYPE.strong, color: colors.onAction },
}));
