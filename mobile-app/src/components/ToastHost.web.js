import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner';
import { radius, space, TARGET, TYPE, useColors, useScheme } from '../theme';

const CLEAR_OF_BACK = TARGET + space.xs;
const STRONG = { ...TYPE.strong, lineHeight: `${TYPE.strong.lineHeight}px` };

/** Toasts lie on a screen's title, clear of Back and of every figure. */
export default function ToastHost({ children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const offset = { top: useSafeAreaInsets().top + space.xs, left: CLEAR_OF_BACK };
  const style = {
    ...STRONG,
    width: `min(var(--width), 100vw - ${CLEAR_OF_BACK + space.sm}px)`,
    minHeight: TARGET + space.sm,
    paddingBlock: space.xs,
    // Under a resting mouse a toast would stay for good, over the title's buttons.
    pointerEvents: 'none',
    borderRadius: radius.md,
    borderColor: colors.fieldBorder,
    background: colors.card,
    color: colors.text,
  };
  const actionButtonStyle = {
    ...STRONG,
    height: TARGET,
    pointerEvents: 'auto',
    paddingInline: space.lg,
    borderRadius: radius.full,
    background: colors.action,
    color: colors.onAction,
  };
  return (
    <>
      {children}
      <Toaster
        theme={useScheme()}
        position="top-center"
        dir="ltr"
        offset={offset}
        mobileOffset={offset}
        duration={2500}
        visibleToasts={1}
        customAriaLabel={t('messages')}
        toastOptions={{ style, actionButtonStyle }}
      />
    </>
  );
}
