import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { usePostSearch } from '../../hooks/community/usePosts';
import { makeStyles, radius, space } from '../../theme';
import PagedList from '../../components/PagedList';
import PersonName from './PersonName';
import PostCard from './PostCard';

function MatchingComment({ comment: { id, postId, author, text } }) {
  const navigation = useNavigation();
  return (
    <Tappable
      role="link"
      style={useStyles().comment}
      onPress={() => navigation.navigate('Post', { id: postId, commentId: id })}
    >
      <PersonName person={author} />
      <Text numberOfLines={6}>{text}</Text>
    </Tappable>
  );
}

const show = (post) => (
  <PostCard post={post}>{post.matchingComment && <MatchingComment comment={post.matchingComment} />}</PostCard>
);

export default function FoundPosts({ q, communityId }) {
  const { t } = useTranslation('community');
  const list = usePostSearch({ q, communityId });
  if (!q) return <EmptyState icon={Search} title={t('find.postsTitle')} message={t('find.postsHint')} />;
  const empty = <EmptyState icon={Search} title={t('find.noPost')} message={t('find.noPostHint')} />;
  return <PagedList list={list} show={show} empty={empty} />;
}

const useStyles = makeStyles((colors) => ({
  comment: {
    gap: space.xs,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
}));
