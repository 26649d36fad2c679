import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { useCommentActions, useComments } from '../../hooks/community/useComments';
import useContentMenu from '../../hooks/community/useContentMenu';
import useDraft from '../../hooks/community/useDraft';
import { usePost } from '../../hooks/community/usePosts';
import { useUser } from '../../hooks/useAccount';
import CommentForm from './CommentForm';
import CommentRow from './CommentRow';
import PagedList from '../../components/PagedList';
import PostCard from './PostCard';
import SuspendedBanner from './SuspendedBanner';
import UnloadedScreen, { isLoaded } from './UnloadedScreen';

/** Scrolls a list to the comment with this `id`, once, when it is among the `comments`. */
function useScrollToComment(list, comments, id) {
  const index = comments.findIndex((comment) => comment.id === id);
  const isListed = index >= 0;
  const scroll = useEffectEvent(() => list.current?.scrollToIndex({ index, viewPosition: 0.5 }));
  useEffect(() => {
    if (!isListed) return undefined;
    const frame = requestAnimationFrame(() => scroll());
    return () => cancelAnimationFrame(frame);
  }, [id, isListed]);
}

function Thread({ post, comments, currentId, onSent }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { suspended } = useUser();
  const { add, remove } = useCommentActions(post.id);
  const openMenu = useContentMenu('comment', { post, erase: remove });
  const draft = useDraft(`comment/${post.id}`);
  const [replyToId, setReplyToId] = useState(draft.origin?.parentId);
  const list = useRef(null);
  const byId = new Map(comments.items.map((comment) => [comment.id, comment]));
  useScrollToComment(list, comments.items, currentId);

  async function send(comment) {
    await add(comment);
    setReplyToId(null);
    onSent(comment.id);
  }

  const show = (comment) => (
    <CommentRow
      comment={comment}
      isIndented={byId.has(comment.parentId)}
      isCurrent={comment.id === currentId}
      onReply={suspended || comment.status !== 'visible' ? undefined : () => setReplyToId(comment.id)}
      onMenu={() => openMenu(comment)}
    />
  );

  const header = (
    <>
      <PostCard
        post={post}
        onGone={navigation.goBack}
        onComments={() => list.current?.scrollToEnd({ animated: true })}
      />
      <SectionTitle title={t('comments.title')} />
    </>
  );
  const footer = suspended ? (
    <SuspendedBanner />
  ) : (
    <CommentForm
      key={draft.id}
      draft={draft}
      replyTo={byId.get(replyToId)}
      onCancelReply={() => setReplyToId(null)}
      onSend={send}
    />
  );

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

/** With a `commentId`, it opens at that comment. */
export default function PostScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { id, commentId } = route.params;
  const query = usePost(id);
  const comments = useComments(id, commentId);
  if (!isLoaded(query)) return <UnloadedScreen title={t('post.title')} query={query} />;
  return (
    <Thread
      post={query.data}
      comments={{ ...comments, refresh: () => Promise.all([query.refetch(), comments.refresh()]) }}
      currentId={commentId}
      onSent={(sentId) => navigation.setParams({ commentId: sentId })}
    />
  );
}
