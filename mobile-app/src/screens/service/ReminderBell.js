import { needsAttention } from '@pahiya/core/reminders';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import useAgenda from '../../hooks/service/useAgenda';

export default function ReminderBell() {
  const { t } = useTranslation('service');
  const navigation = useNavigation();
  const due = useAgenda().filter(needsAttention).length;
  return (
    <IconButton
      icon={Bell}
      dot={due > 0}
      label={due ? t('reminders.bell', { due }) : t('reminders.quietBell')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
