import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { usePreference } from '../useServices';

/** `usePreference`, which also tells the owner when a choice could not be stored. */
export default function useSetting(name) {
  const { t } = useTranslation();
  const [value, choose] = usePreference(name);
  return [value, (chosen) => choose(chosen).catch(() => toast.error(t('errors.storage')))];
}
