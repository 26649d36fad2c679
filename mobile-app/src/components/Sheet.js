import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetTurn } from '../hooks/useSheetTurn';
import { COLUMN_WIDTH, makeStyles, radius, space } from '../theme';
import TapGuard from './TapGuard';
import Text from './Text';
import FieldScroll from './fields/FieldScroll';

/** A panel over the foot of the screen, shown while it is mounted. Back, Escape and a tap outside call `onClose`. */
export default function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const hasTurn = useSheetTurn();
  // KeyboardAvoidingView knows nothing of a keyboard that was open before it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  if (!hasTurn) return null;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable role="button" aria-label={t('close')} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        <FieldScroll
          style={styles.sheet}
          contentContainerStyle={[styles.content, { paddingBottom: space.xl + bottom }]}
        >
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {children}
        </FieldScroll>
        <TapGuard key={title} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    maxHeight: '88%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.page,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xl },
}));
