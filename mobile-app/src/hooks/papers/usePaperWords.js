import { daysBetween } from '@pahiya/core/dates';
import { useTranslation } from 'react-i18next';
import useReminderWords from '../service/useReminderWords';
import useToday from '../useToday';

/** A Paper's `name`, and its `validity`, such as "Until 3 Nov 2027". */
export default function usePaperWords() {
  const { t } = useTranslation('papers');
  const { name, validity } = useReminderWords();
  const today = useToday();
  return {
    name,
    validity: ({ validUntil: dueDate }) =>
      dueDate ? validity({ dueDate, daysLeft: daysBetween(today, dueDate) }) : t('noDate'),
  };
}
