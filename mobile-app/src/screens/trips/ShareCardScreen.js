import { FINISHED_TRIP_STATUSES } from '@pahiya/core/trips';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import Button from '../../components/Button';
import ChipsField from '../../components/fields/ChipsField';
import GoneScreen from '../../components/GoneScreen';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import ShareCard from '../../components/trips/ShareCard';
import useAttempt from '../../hooks/community/useAttempt';
import { usePost } from '../../hooks/community/usePosts';
import { useOwnStory } from '../../hooks/community/usePublishing';
import { useTourFigures } from '../../hooks/trips/useTours';
import { useSuggestedTitle } from '../../hooks/trips/useTowns';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import tripTitle from '../../libs/trips/tripTitle';
import { radius } from '../../theme';
import { dotted } from './wording';

/** A card to look over and send, once its `query` has given its `story`. */
function CardSender({ query, photoIds, moreActions, ...card }) {
  const { t } = useTranslation('trips');
  const { shareFile } = useServices();
  const attempt = useAttempt();
  const view = useRef(null);
  const [photoId = photoIds[0], setPhotoId] = useState();
  const pictures = [
    ...photoIds.map((value, index) => ({ value, label: t('card.photo', { number: index + 1 }) })),
    { value: null, label: t('card.noPhoto') },
  ];

  async function send() {
    const uri = await captureRef(view, {
      format: 'png',
      result: Platform.select({ web: 'data-uri', default: 'tmpfile' }),
    });
    await shareFile({ uri, name: 'pahiya-trip-story.png', mimeType: 'image/png', title: card.title });
  }

  return (
    <Screen
      title={t('card.open')}
      footer={card.story && <Button icon={Share2} label={t('card.send')} onPress={() => attempt(send())} />}
    >
      <QueryState query={query} namespace="community">
        <View style={styles.frame}>
          <ShareCard ref={view} photoId={photoId} {...card} />
        </View>
        {photoIds.length > 0 && (
          <ChipsField label={t('card.picture')} options={pictures} value={photoId} onChange={setPhotoId} />
        )}
        {Boolean(card.story?.route) && (
          <Text variant="small" color="quiet" align="center">
            {t('community:story.trimmed')}
          </Text>
        )}
        {moreActions}
      </QueryState>
    </Screen>
  );
}

function OwnCard({ tour, trips, days, navigation }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { handle } = useUser();
  const [first] = trips;
  const vehicle = useRecord('vehicle', first.vehicleId);
  const suggested = useSuggestedTitle(trips);
  const subject = tour ? { tourId: tour.id } : { tripId: first.id };
  const query = useOwnStory(subject);
  return (
    <CardSender
      query={query}
      story={query.data}
      title={tour?.title || first.title || suggested || tripTitle(t, first, vehicle)}
      byline={dotted(
        tour ? t('tour.days', { count: days }) : format.date(first.date),
        vehicle?.model,
        handle && `@${handle}`,
      )}
      photoIds={[...new Set(trips.flatMap(({ photoIds }) => photoIds))]}
      vehicleType={vehicle?.type}
      moreActions={<Button kind="outline" label={t('share')} onPress={() => navigation.navigate('Compose', subject)} />}
    />
  );
}

function PostedCard({ postId }) {
  const { t } = useTranslation('community');
  const query = usePost(postId);
  const { story, text, author, vehicle, photoIds = [] } = query.data ?? {};
  if (query.data && !story) return <GoneScreen />;
  return (
    <CardSender
      query={query}
      story={story}
      title={text?.split('\n')[0] || t('kinds.tripStory')}
      byline={dotted(vehicle?.model, author?.handle && `@${author.handle}`)}
      photoIds={photoIds}
      vehicleType={vehicle?.type}
    />
  );
}

export default function ShareCardScreen({ navigation, route: { params = {} } }) {
  const trip = useRecord('trip', params.tripId);
  const tour = useRecord('tour', params.tourId);
  const { trips, days } = useTourFigures(tour?.id);
  if (params.postId) return <PostedCard postId={params.postId} />;
  if (FINISHED_TRIP_STATUSES.includes(trip?.status)) return <OwnCard trips={[trip]} navigation={navigation} />;
  return trips.length ? <OwnCard tour={tour} trips={trips} days={days} navigation={navigation} /> : <GoneScreen />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 400, alignSelf: 'center', overflow: 'hidden', borderRadius: radius.lg },
});
