import Compass from 'lucide-react-native/icons/compass';
import Inbox from 'lucide-react-native/icons/inbox';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import useHasNewActivity from '../../hooks/activity/useHasNewActivity';
import { useDiscover, useFeed } from '../../hooks/community/usePosts';
import useBusy from '../../hooks/useBusy';
import { space } from '../../theme';
import CommunityDirectory from './CommunityDirectory';
import ComposeButton from './ComposeButton';
import EmptyFeed from './EmptyFeed';
import PostList from './PostList';
import SuspendedBanner from './SuspendedBanner';

const VIEWS = ['feed', 'discover', 'communities'];

export default function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const view = VIEWS.find((one) => one === route.params?.view) ?? 'feed';
  const feed = useFeed();
  const discover = useDiscover({ enabled: view === 'discover' });
  const posts = { feed, discover }[view];
  const hasNewActivity = useHasNewActivity();
  const postList = useRef(null);
  const [isRefreshing, refresh] = useBusy(() => {
    postList.current.scrollToTop();
    return posts.refresh();
  });

  // A browser has no pull to refresh.
  const actions = (
    <>
      {Platform.OS === 'web' && posts && (
        <IconButton icon={RefreshCw} label={t('feed.refresh')} disabled={isRefreshing} onPress={refresh} />
      )}
      <IconButton
        icon={Search}
        label={t('search')}
        onPress={() => navigation.navigate('CommunitySearch', { view: posts ? 'posts' : 'communities' })}
      />
      <IconButton
        icon={Inbox}
        label={t(hasNewActivity ? 'activity:hasNew' : 'activity:title')}
        dot={hasNewActivity}
        onPress={() => navigation.navigate('Activity')}
      />
    </>
  );
  const empty =
    view === 'feed' ? (
      <EmptyFeed />
    ) : (
      <EmptyState icon={Compass} title={t('noPosts')} message={t('feed.nothingToDiscover')} />
    );

  return (
    <Screen title={t('tabs.Community')} actions={actions} scrolls={false} floating={posts && <ComposeButton />}>
      <View style={styles.views}>
        <SegmentedTabs
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      </View>
      {posts ? (
        <PostList key={view} ref={postList} list={posts} header={<SuspendedBanner />} empty={empty} />
      ) : (
        <CommunityDirectory />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
