import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { failureMessage } from '../../i18n/messages';

/** Gives `attempt(work, message?)`, which awaits a request, shows `message` or why it failed, and says if it worked. */
export default function useAttempt() {
  const { t } = useTranslation('community');
  return async (work, message) => {
    try {
      await work;
    } catch (failure) {
      toast.error(failureMessage(t, failure));
      return false;
    }
    if (message) toast.success(message);
    return true;
  };
}
