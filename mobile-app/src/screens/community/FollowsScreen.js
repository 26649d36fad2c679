import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import { useFollows } from '../../hooks/community/usePeople';
import PeopleList from './PeopleList';

export default function FollowsScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const side = route.params.side === 'following' ? 'following' : 'followers';
  const empty = (
    <EmptyState icon={Users} title={t(`profile.none.${side}`)}>
      <Button
        kind="outline"
        label={t('feed.findPeople')}
        onPress={() => navigation.navigate('CommunitySearch', { view: 'people' })}
      />
    </EmptyState>
  );
  return (
    <Screen title={t(`profile.${side}`)} scrolls={false}>
      <PeopleList list={useFollows(route.params.id, side)} empty={empty} />
    </Screen>
  );
}
