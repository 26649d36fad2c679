import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Images from 'lucide-react-native/icons/images';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { showMenu } from '../../components/dialogs';
import SharedPhotos from '../../components/photos/SharedPhotos';
import useCommunityCache from '../../hooks/community/useCommunityCache';
import { usePublicProfile } from '../../hooks/community/usePeople';
import { usePostsOf } from '../../hooks/community/usePosts';
import useSafetyActions from '../../hooks/community/useSafetyActions';
import { useUser } from '../../hooks/useAccount';
import ComposeButton from './ComposeButton';
import PostList from './PostList';
import ProfileCard from './ProfileCard';
import ProfileVehicles from './ProfileVehicles';
import UnloadedScreen, { isLoaded } from './UnloadedScreen';

export default function ProfileScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { id } = route.params;
  const isOwn = useUser().id === id;
  const query = usePublicProfile(id);
  const posts = usePostsOf({ authorId: id });
  const cache = useCommunityCache();
  const safetyActions = useSafetyActions();

  const ownLinks = isOwn && (
    <>
      <IconButton icon={Images} label={t('profile.albums')} onPress={() => navigation.navigate('Albums')} />
      <IconButton icon={Settings} label={t('profile.settings')} onPress={() => navigation.navigate('Settings')} />
    </>
  );
  if (!isLoaded(query)) return <UnloadedScreen title={t('profile.title')} query={query} actions={ownLinks} />;

  const profile = query.data;
  const openMenu = () =>
    showMenu(`@${profile.handle}`, safetyActions({ targetType: 'user', targetId: id }, profile, navigation.goBack));
  const header = (
    <>
      <ProfileCard profile={profile} isOwn={isOwn} />
      <ProfileVehicles vehicles={profile.vehicles} isOwn={isOwn} />
      <SharedPhotos userId={id} />
      {posts.items.length > 0 && <SectionTitle title={t('views.posts')} />}
    </>
  );

  return (
    <Screen
      title={t('profile.title')}
      scrolls={false}
      actions={ownLinks || <IconButton icon={Ellipsis} label={t('more')} onPress={openMenu} />}
      floating={isOwn && <ComposeButton />}
    >
      <PostList
        list={{ ...posts, refresh: () => Promise.all([cache.refresh('profile', 'sharedPhotos'), posts.refresh()]) }}
        header={header}
        empty={
          <EmptyState
            icon={Newspaper}
            title={t('noPosts')}
            message={t(isOwn ? 'profile.postFirst' : 'profile.postsLater')}
          />
        }
      />
    </Screen>
  );
}
