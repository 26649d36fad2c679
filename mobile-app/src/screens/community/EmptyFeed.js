import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import RowCard from '../../components/RowCard';
import Stack from '../../components/Stack';
import { useMyCommunities, useSuggestedCommunities } from '../../hooks/community/useCommunities';
import CommunityRow from './CommunityRow';

export default function EmptyFeed() {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { query, items } = useSuggestedCommunities();
  const hasJoined = useMyCommunities().items.length > 0;
  const next = items.length ? 'join' : hasJoined ? 'post' : 'create';
  return (
    <QueryState query={query}>
      <EmptyState icon={Users} title={t('feed.emptyTitle')} message={t(`feed.next.${next}`)} />
      <Stack>
        <Button
          kind="outline"
          icon={Compass}
          label={t('feed.discover')}
          onPress={() => navigation.setParams({ view: 'discover' })}
        />
        <RowCard>
          {items.map((community) => (
            <CommunityRow key={community.id} community={community} />
          ))}
        </RowCard>
        <Button
          kind={next === 'create' ? 'primary' : 'outline'}
          label={t('form.create')}
          onPress={() => navigation.navigate('CommunityForm')}
        />
        <Button
          kind="link"
          label={t('feed.findPeople')}
          onPress={() => navigation.navigate('CommunitySearch', { view: 'people' })}
        />
      </Stack>
    </QueryState>
  );
}
