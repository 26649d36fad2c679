import { urgencyOf } from '@pahiya/core/service';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import SyncMark from '../../components/SyncMark';
import useReminderActions from '../../hooks/service/useReminderActions';
import useReminderWords from '../../hooks/service/useReminderWords';
import { iconOf, STATUS_TONES } from './looks';

/** Whether a paper is valid. A snooze quietens its reminder, but never makes it look valid. */
export default function PaperRow({ item }) {
  const { t } = useTranslation('service');
  const words = useReminderWords();
  const { showAll } = useReminderActions(item);
  const { type, daysLeft } = item;
  const urgency = urgencyOf({ daysLeft });
  const label = daysLeft === 0 ? t('papers.lastDay') : t(`papers.${urgency}`, { count: daysLeft });
  return (
    <ListRow
      testID="paper"
      icon={iconOf(type)}
      title={t(`types.${type}`)}
      subtitle={words.validity(item)}
      onPress={showAll}
      trailing={
        <>
          <SyncMark id={item.id} />
          <Badge tone={STATUS_TONES[urgency]} label={label} />
        </>
      }
    />
  );
}
