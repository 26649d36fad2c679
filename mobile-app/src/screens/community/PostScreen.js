import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useCommentActions, useComments } from '../../hooks/community/useComments';
import useContentMenu from '../../hooks/community/useContentMenu';
import useDraft from '../../hooks/community/useDraft';
import { usePost } from '../../hooks/community/usePosts';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';
import Byline from './Byline';
import CommentForm from './CommentForm';
import PagedList from './PagedList';
import PostCard from './PostCard';
import StatusBanner from './StatusBanner';
import SuspendedBanner from './SuspendedBanner';
import UnloadedScreen, { isLoaded } from './UnloadedScreen';

function Thread({ post, comments }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const format = useFormat();
  const { suspended } = useUser();
  const { add, remove } = useCommentActions(post.id);
  const openMenu = useContentMenu('comment', { post, erase: remove });
  const draft = useDraft(`comment/${post.id}`);
  const list = useRef(null);
  const showLatest = () => list.current?.scrollToEnd({ animated: true });

  async function send(comment) {
    await add(comment);
    requestAnimationFrame(showLatest);
  }

  const show = (comment) => (
    <Stack gap="xs" style={styles.comment}>
      <Byline author={comment.author} note={format.ago(comment.createdAt)} size={32}>
        <IconButton icon={Ellipsis} color="quiet" label={t('menu.comment')} onPress={() => openMenu(comment)} />
      </Byline>
      <StatusBanner content={comment} />
      <Text selectable>{comment.text}</Text>
    </Stack>
  );

  const header = (
    <>
      <PostCard post={post} onGone={navigation.goBack} onComments={showLatest} />
      <SectionTitle title={t('comments.title')} />
    </>
  );
  const footer = suspended ? <SuspendedBanner /> : <CommentForm key={draft.id} draft={draft} onSend={send} />;

  return (
    <Screen title={t('post.title')} scrolls={false} footer={footer}>
      <PagedList
        joined
        ref={list}
        list={comments}
        header={header}
        show={show}
        empty={<Text color="quiet">{t('comments.empty')}</Text>}
      />
    </Screen>
  );
}

export default function PostScreen({ route }) {
  const { t } = useTranslation('community');
  const query = usePost(route.params.id);
  const comments = useComments(route.params.id);
  if (!isLoaded(query)) return <UnloadedScreen title={t('post.title')} query={query} />;
  return (
    <Thread
      post={query.data}
      comments={{ ...comments, refresh: () => Promise.all([query.refetch(), comments.refresh()]) }}
    />
  );
}

const styles = StyleSheet.create({ comment: { paddingTop: space.sm, paddingBottom: space.md } });
