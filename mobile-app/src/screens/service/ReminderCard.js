import { needsAttention } from '@pahiya/core/reminders';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import useArrival from '../../hooks/service/useArrival';
import useReminderActions from '../../hooks/service/useReminderActions';
import useReminderWords from '../../hooks/service/useReminderWords';
import { iconOf, STATUS_TONES } from './looks';

/** One item of the agenda. A pressing one shows its actions; any other offers them when it is tapped. */
export default function ReminderCard({ item, showsActions = needsAttention(item) }) {
  const { t } = useTranslation('service');
  const words = useReminderWords();
  const { settle, snooze, showRest, showAll } = useReminderActions(item);
  const arrival = useArrival(item.vehicle, item.dueDate || !item.odometer?.reading ? null : item.kmLeft);
  const name = words.name(item);
  const tone = STATUS_TONES[item.status];

  return (
    <Card testID="reminder" onPress={showsActions ? undefined : showAll}>
      <Row gap="md">
        <IconTile icon={iconOf(item.type)} />
        <Stack gap="none" grow>
          <Row gap="xs">
            <Text variant="action" numberOfLines={3}>
              {name}
            </Text>
            <SyncMark id={item.id} />
          </Row>
          <Text variant="small" color="quiet">
            {[item.vehicle?.model, words.detail(item, arrival)].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        {item.status === 'upcoming' ? (
          <Text variant="small" color="quiet">
            {words.countdown(item)}
          </Text>
        ) : (
          <Badge tone={tone} label={t(`status.${item.status}`)} />
        )}
      </Row>
      <ProgressBar value={item.progress} color={tone} label={t('reminders.progress', { name })} />
      {showsActions && (
        <Row gap="none">
          <Row grow align="stretch">
            <Button small grow label={settle.label} onPress={settle.run} />
            <Button small grow kind="outline" label={snooze.label} onPress={() => void snooze.run()} />
          </Row>
          <IconButton icon={EllipsisVertical} label={t('reminders.moreFor', { name })} onPress={showRest} />
        </Row>
      )}
    </Card>
  );
}
