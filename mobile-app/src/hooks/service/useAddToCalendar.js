import { reminderTitle } from '@pahiya/core/reminders';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { reportFailure } from '../../i18n/messages';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import useReminderWords from './useReminderWords';

/** The menu action that hands a reminder (with its `vehicle`) to the device's calendar. Null if it has no date. */
export default function useAddToCalendar(item) {
  const { t } = useTranslation('service');
  const { files, openFile } = useServices();
  const { sortOf } = useReminderWords();
  const account = useAccount();

  async function run() {
    try {
      const { calendarEvent } = await import('../../libs/service/calendarEvent');
      const summary = t(`calendar.${sortOf(item)}`, { title: reminderTitle(t, item) });
      const name = `${item.type}-${item.dueDate}.ics`;
      const { uri } = await files.folderOf(account.id, 'papers').temporary(name, calendarEvent(item, summary));
      await openFile({ uri, name, mimeType: 'text/calendar' });
    } catch (error) {
      toast.error(reportFailure(t, error, 'calendar'));
    }
  }

  return item.dueDate ? { label: t('calendar.add'), icon: CalendarPlus, run } : null;
}
