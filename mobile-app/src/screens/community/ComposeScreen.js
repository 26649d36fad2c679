import { MAX_POST_PHOTOS, POST_KINDS } from '@pahiya/core/community';
import useDraft from '../../hooks/community/useDraft';
import { useTourFigures } from '../../hooks/trips/useTours';
import { useRecord } from '../../hooks/useRecords';
import ComposeForm from './ComposeForm';

/** A new post's fields, from the trip, tour or build entry that is being shared, if any. */
function startingValues({ kind, text, vehicleId, communityId }, { trip, tour, entry }) {
  const source = trip ?? tour ?? entry;
  return {
    kind: trip || tour ? 'tripStory' : entry ? 'build' : (POST_KINDS.find((one) => one === kind) ?? 'general'),
    text: [text, source?.title, source?.notes].filter(Boolean).join('\n\n'),
    photoIds: source?.photoIds.slice(0, MAX_POST_PHOTOS) ?? [],
    communityId: communityId ?? null,
    vehicleId: source?.vehicleId ?? vehicleId ?? null,
    tripId: trip?.id ?? null,
    tourId: tour?.id ?? null,
    tickedPlaceIds: [],
  };
}

/** A draft's fields, except those that have changed at their source since: what was taken out there must not return. */
function resumedValues(draft, origin) {
  const isChanged = ([name, value]) => draft.origin && JSON.stringify(draft.origin[name]) !== JSON.stringify(value);
  return { ...origin, ...draft.values, ...Object.fromEntries(Object.entries(origin).filter(isChanged)) };
}

/** A tour with the first photo of each of its days, and its first day's vehicle. */
function useTourToShare(id) {
  const tour = useRecord('tour', id);
  const { trips } = useTourFigures(id);
  const photoIds = [...new Set(trips.flatMap((trip) => trip.photoIds.slice(0, 1)))];
  return tour && { ...tour, photoIds, vehicleId: trips[0]?.vehicleId };
}

export default function ComposeScreen({ route }) {
  const { kind, text, modId, vehicleId, communityId, tripId, tourId, buildEntryId } = route.params ?? {};
  const trip = useRecord('trip', tripId);
  const tour = useTourToShare(tourId);
  const entry = useRecord('buildEntry', buildEntryId);
  const origin = startingValues({ kind, text, vehicleId, communityId }, { trip, tour, entry });
  const name = `post/${trip?.id ?? tour?.id ?? entry?.id ?? modId ?? communityId ?? vehicleId ?? 'new'}`;
  const draft = useDraft(name);

  return (
    <ComposeForm
      key={draft.id}
      draft={draft}
      origin={origin}
      initial={resumedValues(draft, origin)}
      opensPost={Boolean(trip ?? tour ?? entry)}
    />
  );
}
