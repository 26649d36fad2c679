import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { failureMessage } from '../../i18n/messages';

/**
 * Gives `attempt(work, message?)`, which awaits a request, shows `message` or why it failed, and says if it worked.
 * `message` may be a function of the reply.
 */
export default function useAttempt() {
  const { t } = useTranslation('community');
  return async (work, message) => {
    try {
      const reply = await work;
      if (message) toast.success(typeof message === 'function' ? message(reply) : message);
      return true;
    } catch (failure) {
      toast.error(failureMessage(t, failure));
      return false;
    }
  };
}
