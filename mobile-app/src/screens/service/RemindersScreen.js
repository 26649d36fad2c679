import { needsAttention } from '@pahiya/core/reminders';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import EmailRemindersRow from '../../components/account/EmailRemindersRow';
import NoVehicles from '../../components/garage/NoVehicles';
import useAgenda from '../../hooks/service/useAgenda';
import { useVehicles } from '../../hooks/useRecords';
import NotificationBanner from './NotificationBanner';
import ReadingBanner from './ReadingBanner';
import ReminderCard from './ReminderCard';

const SECTIONS = ['opened', 'now', 'upcoming', 'snoozed'];

/** The agenda in sections. The reminder whose notification was tapped comes first. */
function rowsOf(agenda, openedId) {
  function sectionOf(item) {
    if (item.id === openedId) return 'opened';
    if (needsAttention(item)) return 'now';
    return item.status === 'snoozed' ? 'snoozed' : 'upcoming';
  }
  return SECTIONS.flatMap((section) =>
    agenda
      .filter((item) => sectionOf(item) === section)
      .map((item, index) => ({ id: item.id, item, section, isFirst: index === 0 })),
  );
}

export default function RemindersScreen({ navigation, route }) {
  const { t } = useTranslation('service');
  const rows = rowsOf(useAgenda(), route.params?.id);
  const pressing = rows.filter(({ section }) => section === 'opened' || section === 'now').length;
  const hasVehicles = useVehicles().length > 0;
  const add = () => navigation.navigate('ReminderForm');

  const renderRow = ({ item: { item, section, isFirst }, index }) => (
    <Stack>
      {index === 0 && pressing === 0 && <ReadingBanner />}
      {isFirst && (
        <Text role="heading" aria-level={2} variant="label" color="quiet">
          {t(`reminders.sections.${section}`)}
        </Text>
      )}
      <ReminderCard item={item} showsActions={index < pressing} />
      {index === pressing - 1 && <ReadingBanner />}
      {index === rows.length - 1 && (
        <>
          <NotificationBanner />
          <RowCard>
            <EmailRemindersRow />
          </RowCard>
        </>
      )}
    </Stack>
  );

  const empty = (
    <EmptyState icon={Bell} title={t('reminders.empty.title')} message={t('reminders.empty.message')}>
      <Button icon={Plus} label={t('reminders.add')} onPress={add} />
      <Button kind="outline" label={t('papers.add')} onPress={() => navigation.navigate('Papers')} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('reminders.title')}
      scrolls={false}
      actions={rows.length > 0 && <IconButton icon={Plus} label={t('reminders.add')} onPress={add} />}
    >
      <List key={route.params?.id} data={rows} renderItem={renderRow} empty={hasVehicles ? empty : <NoVehicles />} />
    </Screen>
  );
}
