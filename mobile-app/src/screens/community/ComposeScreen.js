import { MAX_POST_PHOTOS, POST_KINDS } from '@pahiya/core/community';
import { useTranslation } from 'react-i18next';
import useDraft from '../../hooks/community/useDraft';
import { useRecord } from '../../hooks/useRecords';
import ComposeForm from './ComposeForm';
import UnloadedScreen from './UnloadedScreen';

/** A new post's fields, from the trip or build entry that is being shared, if any. */
function startingValues({ kind, vehicleId, communityId }, trip, entry) {
  const source = trip ?? entry;
  return {
    kind: trip ? 'tripStory' : entry ? 'build' : (POST_KINDS.find((one) => one === kind) ?? 'general'),
    text: [source?.title, source?.notes].filter(Boolean).join('\n\n'),
    photoIds: source?.photoIds.slice(0, MAX_POST_PHOTOS) ?? [],
    communityId: communityId ?? null,
    vehicleId: source?.vehicleId ?? vehicleId ?? null,
    tripId: trip?.id ?? null,
  };
}

export default function ComposeScreen({ route: { params = {} } }) {
  const { t } = useTranslation('community');
  const trip = useRecord('trip', params.tripId);
  const entry = useRecord('buildEntry', params.buildEntryId);
  const draft = useDraft(`post/${trip?.id ?? entry?.id ?? params.communityId ?? params.vehicleId ?? 'new'}`);
  if (!draft.id) return <UnloadedScreen title={t('compose.title')} query={draft.query} />;
  return (
    <ComposeForm
      key={draft.id}
      draft={draft}
      initial={draft.values ?? startingValues(params, trip, entry)}
      opensPost={Boolean(trip ?? entry)}
    />
  );
}
