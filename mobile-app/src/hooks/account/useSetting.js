import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { reportFailure } from '../../i18n/messages';
import { usePreference } from '../useServices';

/** `usePreference`, which also tells the owner when a choice could not be stored. */
export default function useSetting(name) {
  const { t } = useTranslation();
  const [value, choose] = usePreference(name);
  return [value, (chosen) => choose(chosen).catch((error) => toast.error(reportFailure(t, error, 'settings')))];
}
