import PagedList from '../community/PagedList';
import PostCard from './PostCard';

export default function PostList(props) {
  return <PagedList show={(post) => <PostCard post={post} />} {...props} />;
}
