import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import QueryState from '../../components/QueryState';
import SectionTitle from '../../components/SectionTitle';
import { useCommunity } from '../../hooks/community/useCommunities';
import { useStoryPreview } from '../../hooks/community/usePublishing';
import useShareCard from '../../hooks/community/useShareCard';
import { useUser } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecords';
import Byline from './Byline';
import PostBody from './PostBody';

/** An unsent post, drawn by the parts that others will see it through. Its story comes from the server. */
export default function PostPreview({ post }) {
  const { t } = useTranslation('community');
  const author = useUser();
  const vehicle = useRecord('vehicle', post.vehicleId);
  const community = useCommunity(post.communityId).data;
  const story = useStoryPreview(post.tripId);
  const [storyRef, shareStory] = useShareCard();

  return (
    <>
      <SectionTitle title={t('compose.preview')} />
      <Card role="article" aria-label={t('compose.preview')}>
        <Byline author={author} note={[community?.name, t('ago.now')].filter(Boolean).join(' · ')} />
        <PostBody
          post={{ ...post, author, story: story.data, vehicle: vehicle?.isPublic ? vehicle : null }}
          storyRef={storyRef}
        />
        {Boolean(post.tripId) && (
          <QueryState query={story} namespace="community">
            <Button small kind="outline" icon={Share2} label={t('story.send')} onPress={shareStory} />
          </QueryState>
        )}
      </Card>
    </>
  );
}
