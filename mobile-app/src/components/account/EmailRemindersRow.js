import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useApi, useUser } from '../../hooks/useAccount';
import { useAdoptUser } from '../../hooks/useProfile';
import { reportFailure } from '../../i18n/messages';
import SwitchRow from '../fields/SwitchRow';
import { toast } from '../toast';

export default function EmailRemindersRow() {
  const { t } = useTranslation('service');
  const navigation = useNavigation();
  const api = useApi();
  const adopt = useAdoptUser();
  const { email, emailReminders } = useUser();
  const change = (isOn) =>
    api
      .put('/me/email-reminders', { isOn })
      .then(adopt)
      .catch((failure) => toast.error(reportFailure(t, failure, 'emailReminders')));
  return (
    <SwitchRow
      icon={Mail}
      label={t('byEmail.title')}
      hint={t(email ? 'byEmail.hint' : 'byEmail.noEmail')}
      value={emailReminders}
      onChange={email ? change : () => navigation.navigate('Contact', { way: 'email' })}
    />
  );
}
