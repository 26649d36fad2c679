import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import Avatar from '../../components/photos/Avatar';
import useActivity from '../../hooks/activity/useActivity';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';
import KINDS from './kinds';

function ActivityRow({ item }) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const format = useFormat();
  const { kind, actor, actorCount, commentId, community, details, text } = item;
  const { icon = Inbox, tone, opens } = KINDS[kind] ?? {};
  const Frame = opens ? Tappable : View;
  const title = t([actorCount > 1 ? `groups.${kind}` : `kinds.${kind}`, 'unknownKind'], {
    person: actor && (actor.displayName ? `${actor.displayName} (@${actor.handle})` : `@${actor.handle}`),
    community: community?.name,
    context: commentId ? 'comment' : undefined,
    ...(actorCount > 1 && { count: actorCount - 1, number: format.number(actorCount - 1) }),
    ...details,
  });

  return (
    <Frame style={styles.row} {...(opens && { role: 'link', onPress: () => navigation.navigate(...opens(item)) })}>
      {actor ? <Avatar user={actor} size={40} /> : <IconTile icon={icon} tone={tone} />}
      <Stack gap="xs" grow>
        <Text variant={item.isSeen ? 'body' : 'strong'}>{title}</Text>
        {Boolean(text) && (
          <Text color="quiet" numberOfLines={2}>
            {text}
          </Text>
        )}
        {Boolean(details.reason) && <Text>{t('reason', details)}</Text>}
        <Row>
          <Text variant="small" color="quiet">
            {format.ago(item.createdAt)}
          </Text>
          {!item.isSeen && <Badge tone="link" label={t('new')} />}
        </Row>
      </Stack>
    </Frame>
  );
}

export default function ActivityScreen() {
  const { t } = useTranslation('activity');
  return (
    <Screen title={t('title')} scrolls={false}>
      <PagedList
        joined
        list={useActivity()}
        show={(item) => <ActivityRow item={item} />}
        empty={<EmptyState icon={Inbox} title={t('emptyTitle')} message={t('empty')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md } });
