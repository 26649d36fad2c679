import PagedList from '../../components/PagedList';
import PostCard from './PostCard';

export default function PostList({ isInCommunity, ...props }) {
  return <PagedList show={(post) => <PostCard post={post} isInCommunity={isInCommunity} />} {...props} />;
}
