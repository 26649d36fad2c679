import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner';
import { radius, space, TARGET, TYPE, useColors, useScheme } from '../theme';

const UNDER_HEADER = 60;
const STRONG = { ...TYPE.strong, lineHeight: `${TYPE.strong.lineHeight}px` };

export default function ToastHost({ children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const offset = { top: useSafeAreaInsets().top + UNDER_HEADER };
  const style = {
    ...STRONG,
    paddingBlock: space.md,
    borderRadius: radius.md,
    borderColor: colors.fieldBorder,
    background: colors.card,
    color: colors.text,
  };
  const actionButtonStyle = {
    ...STRONG,
    height: TARGET,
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
