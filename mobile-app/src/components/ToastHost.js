import { Toaster } from 'sonner-native';
import { makeStyles, radius, space, TARGET, TYPE, useScheme } from '../theme';

export default function ToastHost() {
  const styles = useStyles();
  return (
    <Toaster
      theme={useScheme()}
      position="top-center"
      offset={60}
      duration={2500}
      visibleToasts={2}
      toastOptions={styles}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  style: {
    paddingVertical: space.md,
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
