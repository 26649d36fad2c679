import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { toast } from 'sonner-native';
import { confirm } from '../components/dialogs';
import { failureMessage, unsentWords } from '../i18n/messages';
import { useAccount } from './useAccount';
import { useServices } from './useServices';

/**
 * Gives `signOut({ first })`. It warns about anything unsent, runs `first` (such as ending every session),
 * then clears the account from this device.
 */
export default function useSignOut() {
  const { t } = useTranslation('garage');
  const { session } = useServices();
  const account = useAccount();

  return async ({ first } = {}) => {
    const unsent = unsentWords(t, account.state.getState());
    const warning = {
      title: t('signOut.title'),
      message: t('signOut.unsent', { unsent }),
      action: t('signOut.anyway'),
    };
    if (unsent && !(await confirm({ ...warning, danger: true }))) return;
    try {
      await first?.();
      await account.clear().finally(session.signOut);
      // The address would otherwise open this screen for whoever signs in next.
      if (Platform.OS === 'web') globalThis.history.replaceState(null, '', '/app/');
    } catch (failure) {
      toast.error(failureMessage(t, failure));
    }
  };
}
