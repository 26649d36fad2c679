import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import { useFeed } from '../../hooks/community/usePosts';
import useBusy from '../../hooks/useBusy';
import { space } from '../../theme';
import CommunityDirectory from './CommunityDirectory';
import ComposeButton from './ComposeButton';
import EmptyFeed from './EmptyFeed';
import PostList from './PostList';
import SuspendedBanner from './SuspendedBanner';

const VIEWS = ['feed', 'communities'];

export default function CommunityScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const view = route.params?.view === 'communities' ? 'communities' : 'feed';
  const feed = useFeed();
  const feedList = useRef(null);
  const [isRefreshing, refresh] = useBusy(() => {
    feedList.current.scrollToTop();
    return feed.refresh();
  });

  // A browser has no pull to refresh.
  const actions = (
    <>
      {Platform.OS === 'web' && view === 'feed' && (
        <IconButton icon={RefreshCw} label={t('feed.refresh')} disabled={isRefreshing} onPress={refresh} />
      )}
      <IconButton icon={Search} label={t('search')} onPress={() => navigation.navigate('CommunitySearch')} />
    </>
  );

  return (
    <Screen
      title={t('tabs.Community')}
      actions={actions}
      scrolls={false}
      floating={view === 'feed' && <ComposeButton />}
    >
      <View style={styles.views}>
        <SegmentedTabs
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      </View>
      {view === 'feed' ? (
        <PostList ref={feedList} list={feed} header={<SuspendedBanner />} empty={<EmptyFeed />} />
      ) : (
        <CommunityDirectory />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
