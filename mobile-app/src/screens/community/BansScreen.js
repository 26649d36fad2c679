import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useBans } from '../../hooks/community/useModeration';
import PagedList from '../../components/PagedList';
import PersonRow from './PersonRow';

export default function BansScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const communityId = route.params.id;

  const show = (person) => (
    <PersonRow person={person} isLinked={false}>
      <Button
        small
        kind="outline"
        label={t('decide.unban.action')}
        aria-label={`${t('decide.unban.action')} @${person.handle}`}
        onPress={() =>
          navigation.navigate('Decision', { targetType: 'user', targetId: person.id, action: 'unban', communityId })
        }
      />
    </PersonRow>
  );

  return (
    <Screen title={t('bans.title')} scrolls={false}>
      <PagedList
        joined
        list={useBans(communityId)}
        show={show}
        empty={<EmptyState icon={UserX} title={t('bans.emptyTitle')} message={t('bans.empty')} />}
      />
    </Screen>
  );
}
