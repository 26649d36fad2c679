import { isStaff } from '@pahiya/core/community';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { useCommunity } from '../../hooks/community/useCommunities';
import { useModerating } from '../../hooks/community/useModeration';
import { useCommunityPosts } from '../../hooks/community/usePosts';
import { useUser } from '../../hooks/useAccount';
import CommunityCard from './CommunityCard';
import ComposeButton from './ComposeButton';
import MembersTab from './MembersTab';
import PostList from './PostList';
import ReportsTab from './ReportsTab';
import RulesTab from './RulesTab';
import UnloadedScreen, { isLoaded } from './UnloadedScreen';

function PostsTab({ community, header }) {
  const { t } = useTranslation('community');
  const empty = (
    <EmptyState
      icon={Newspaper}
      title={t('noPosts')}
      message={t(community.myRole ? 'page.postFirst' : 'page.joinFirst')}
    />
  );
  return <PostList isInCommunity list={useCommunityPosts(community.id)} header={header} empty={empty} />;
}

const TABS = { posts: PostsTab, members: MembersTab, rules: RulesTab, reports: ReportsTab };

function CommunityPage({ navigation, route, community }) {
  const { t } = useTranslation('community');
  const user = useUser();
  const { id, name, myRole } = community;
  const { mayModerate, waiting } = useModerating(community);
  const mayEdit = !user.suspended && (myRole === 'owner' || isStaff(user));
  const views = Object.keys(TABS).filter((one) => one !== 'reports' || mayModerate);
  const view = views.includes(route.params.view) ? route.params.view : 'posts';
  const Tab = TABS[view];
  const labelOf = (one) => (one === 'reports' && waiting ? t('review.waiting', { waiting }) : t(`views.${one}`));

  const header = (
    <>
      <CommunityCard community={community} />
      <SegmentedTabs
        options={views.map((value) => ({ value, label: labelOf(value) }))}
        value={view}
        onChange={(next) => navigation.setParams({ view: next })}
      />
    </>
  );

  return (
    <Screen
      title={name}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('find.inCommunity')}
            onPress={() => navigation.navigate('CommunitySearch', { communityId: id })}
          />
          {mayEdit && (
            <IconButton
              icon={Settings}
              label={t('form.edit')}
              onPress={() => navigation.navigate('CommunityForm', { id })}
            />
          )}
        </>
      }
      floating={myRole && view === 'posts' && <ComposeButton communityId={id} />}
    >
      <Tab community={community} header={header} />
    </Screen>
  );
}

export default function CommunityPageScreen(props) {
  const { t } = useTranslation('community');
  const query = useCommunity(props.route.params.id);
  if (!isLoaded(query)) return <UnloadedScreen title={t('tabs.Community')} query={query} />;
  return <CommunityPage community={query.data} {...props} />;
}
