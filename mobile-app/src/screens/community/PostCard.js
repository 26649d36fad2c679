import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import useAttempt from '../../hooks/community/useAttempt';
import useContentMenu from '../../hooks/community/useContentMenu';
import { useLike, usePostActions } from '../../hooks/community/usePosts';
import { space } from '../../theme';
import Byline from './Byline';
import CountButton from './CountButton';
import PostBody from './PostBody';
import StatusBanner from './StatusBanner';

/**
 * A post in a list, or with `onGone` and `onComments`, whole on its own screen, which is left once the post is deleted
 * or blocked. One that `isInCommunity` is on that community's page, and so does not name it. `children` go last.
 */
export default function PostCard({ post, isInCommunity, onGone, onComments, children }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { remove } = usePostActions();
  const { isLiked, likeCount, toggle } = useLike(post);
  const openMenu = useContentMenu('post', { post, erase: remove, onGone });
  const community = isInCommunity ? null : post.community;
  const open = () => navigation.navigate('Post', { id: post.id });
  const shareStory = () => navigation.navigate('ShareCard', { postId: post.id });

  return (
    <Card role="article" style={styles.card}>
      {isInCommunity && post.isPinned && <Badge tone="link" label={t('post.pinned')} />}
      <Byline author={post.author} content={post} note={community?.name}>
        <IconButton icon={Ellipsis} label={t('menu.post')} onPress={() => openMenu({ ...post, community })} />
      </Byline>
      <StatusBanner content={post} />
      <PostBody post={post} onOpen={onGone ? undefined : open} />
      <Row>
        <CountButton
          icon={Heart}
          label={t(isLiked ? 'post.unlike' : 'post.like')}
          count={likeCount}
          isOn={isLiked}
          onPress={() => attempt(toggle())}
        />
        <CountButton
          icon={MessageCircle}
          label={t('comments.title')}
          count={post.commentCount}
          onPress={onComments ?? open}
        />
        <Stack grow />
        {post.story && <IconButton icon={Share2} color="quiet" label={t('story.send')} onPress={shareStory} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, paddingBottom: space.xs } });
