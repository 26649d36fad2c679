import { daysBetween } from '@pahiya/core/dates';
import { isPaper, reminderTitle, snoozeDays } from '@pahiya/core/reminders';
import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { choose, showMenu } from '../../components/dialogs';
import useFormat from '../useFormat';
import { useSave } from '../useSave';
import useToday from '../useToday';
import useAddToCalendar from './useAddToCalendar';

/** What can be done with a reminder: `settle` and `snooze` (each `{ label, run }`), and menus of the rest or of all. */
export default function useReminderActions(item) {
  const { t } = useTranslation('service');
  const navigation = useNavigation();
  const save = useSave();
  const format = useFormat();
  const today = useToday();
  const addToCalendar = useAddToCalendar(item);
  const title = reminderTitle(t, item);
  const { id } = item;
  const isLicence = item.type === 'licence';
  const snoozeUntil = (snoozedUntil, message) =>
    save([{ type: isLicence ? 'licence' : 'reminder', id, set: { snoozedUntil } }], { message });

  async function askSnooze() {
    const options = snoozeDays(item, today).map((value) => ({
      value,
      label: t('span.days', { count: daysBetween(today, value) }),
      subtitle: format.weekdayDate(value),
    }));
    const message = isPaper(item.type) ? t('snooze.paper') : undefined;
    const until = await choose({ title: t('snooze.title'), message, options });
    if (until) await snoozeUntil(until, t('snooze.done', { date: format.date(until) }));
  }

  const settle = isPaper(item.type)
    ? { label: t('actions.renewed'), icon: Check, run: () => navigation.navigate('RenewalForm', { id }) }
    : {
        label: t('actions.markDone'),
        icon: Check,
        run: () => navigation.navigate('MaintenanceForm', { reminderId: id }),
      };
  const snooze = item.isSnoozed
    ? { label: t('actions.endSnooze'), icon: BellRing, run: () => snoozeUntil(null) }
    : { label: t('actions.snooze'), icon: AlarmClock, run: askSnooze };
  const erase = () =>
    save([{ type: 'reminder', id, delete: true }], { message: t('reminders.deleted'), undoable: true });
  const rest = [
    addToCalendar,
    {
      label: t('edit'),
      icon: Pencil,
      run: () => navigation.navigate(isLicence ? 'PaperForm' : 'ReminderForm', { id }),
    },
    !isLicence && { label: t('delete'), icon: Trash, danger: true, run: erase },
  ];

  return {
    settle,
    snooze,
    showRest: () => showMenu(title, rest),
    showAll: () => showMenu(title, [settle, snooze, ...rest]),
  };
}
