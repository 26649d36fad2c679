import { storyTrips } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import QueryState from '../../components/QueryState';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import FieldFrame from '../../components/fields/FieldFrame';
import { PLACE_ICONS } from '../../components/trips/placeIcons';
import { useCommunity } from '../../hooks/community/useCommunities';
import { useStoryPreview } from '../../hooks/community/usePublishing';
import { usePlacesOf } from '../../hooks/trips/usePlaces';
import { useUser } from '../../hooks/useAccount';
import { useRecord, useTables } from '../../hooks/useRecords';
import Byline from './Byline';
import PostBody from './PostBody';

/** The places that a story hides because the vehicle rested near them, each to tick. */
function HiddenPlaces({ places, tickedIds, onTick }) {
  const { t } = useTranslation('community');
  return (
    <FieldFrame label={t('story.atStops')} hint={t('story.atStopsHint')}>
      <RowCard>
        {places.map(({ id, category, name }) => {
          const isTicked = tickedIds.includes(id);
          return (
            <ListRow
              key={id}
              role="checkbox"
              aria-checked={isTicked}
              icon={PLACE_ICONS[category]}
              title={name}
              trailing={<Icon icon={isTicked ? SquareCheck : Square} color={isTicked ? 'link' : 'quiet'} size={24} />}
              onPress={() => onTick(isTicked ? tickedIds.filter((other) => other !== id) : [...tickedIds, id])}
            />
          );
        })}
      </RowCard>
    </FieldFrame>
  );
}

/** An unsent post, drawn by the parts that others will see it through. Its story comes from the server. */
export default function PostPreview({ post, onTick }) {
  const { t } = useTranslation('community');
  const author = useUser();
  const vehicle = useRecord('vehicle', post.vehicleId);
  const community = useCommunity(post.communityId).data;
  const preview = useStoryPreview(post);
  const navigation = useNavigation();
  const { pins } = usePlacesOf(storyTrips(useTables().trip, post));
  const shareStory = () =>
    navigation.navigate('ShareCard', post.tourId ? { tourId: post.tourId } : { tripId: post.tripId });
  const cut = preview.data;
  const hidden = cut?.route ? pins.filter(({ id }) => !cut.places.some((place) => place.id === id)) : [];
  const ticked = hidden.filter(({ id }) => post.tickedPlaceIds.includes(id));
  const story = cut && { ...cut, places: [...cut.places, ...ticked] };

  return (
    <>
      <SectionTitle title={t('compose.preview')} />
      <Card role="article" aria-label={t('compose.preview')}>
        <Byline author={author} note={[community?.name, t('ago.now')].filter(Boolean).join(' · ')} />
        <PostBody post={{ ...post, author, story, vehicle: vehicle?.isPublic ? vehicle : null }} />
        {Boolean(post.tripId ?? post.tourId) && (
          <QueryState query={preview} namespace="community">
            <Button small kind="outline" icon={Share2} label={t('story.send')} onPress={shareStory} />
          </QueryState>
        )}
      </Card>
      {hidden.length > 0 && <HiddenPlaces places={hidden} tickedIds={post.tickedPlaceIds} onTick={onTick} />}
    </>
  );
}
