import { hasContent, MAX_POST_LENGTH, MAX_POST_PHOTOS, POST_KINDS, postFields } from '@pahiya/core/community';
import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from '../../components/toast';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ChipsField from '../../components/fields/ChipsField';
import FormField from '../../components/fields/FormField';
import SubmitButton from '../../components/fields/SubmitButton';
import PhotoField from '../../components/photos/PhotoField';
import useAsk from '../../hooks/community/useAsk';
import { useCommunityForPost } from '../../hooks/community/useCommunities';
import { usePublishPost } from '../../hooks/community/usePublishing';
import { useConsentToShare } from '../../hooks/photos/useAskToShare';
import useEntryForm, { useFormState } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useTables } from '../../hooks/useRecords';
import AudienceField from './AudienceField';
import LinkedVehicleField from './LinkedVehicleField';
import PostPreview from './PostPreview';
import PrivateVehicleBanner from './PrivateVehicleBanner';
import SuspendedBanner from './SuspendedBanner';
import TripField from './TripField';

const COUNT_FROM = MAX_POST_LENGTH - 200;

/** A draft can outlive the records that it names. */
const postFrom = ({ tripId, tourId, vehicleId, photoIds, ...values }, tables) => ({
  ...values,
  tripId: values.kind === 'tripStory' && tables.trip?.has(tripId) ? tripId : null,
  tourId: values.kind === 'tripStory' && !tripId && tables.tour?.has(tourId) ? tourId : null,
  // A post names only its author's own vehicle.
  vehicleId: tables.vehicle?.has(vehicleId) && !tables.vehicle.get(vehicleId).ownerId ? vehicleId : null,
  photoIds: photoIds.filter((id) => tables.photo?.has(id)),
});

/** Starts a post in the last or best-fitting community, unless its source, its draft or its author has chosen already. */
function useStartingCommunity(form, origin, draft) {
  const [isUndecided] = useState(!origin.communityId && !hasContent(draft.values ?? {}));
  const id = useCommunityForPost(origin.vehicleId, isUndecided)?.id;
  const start = useEffectEvent(() => {
    if (!form.api.getFieldMeta('communityId')?.isDirty && !form.api.state.isSubmitting) form.fill('communityId', id);
  });
  useEffect(() => {
    if (id && isUndecided) start();
  }, [id, isUndecided]);
}

/** With `opensPost`, posting leads on to the post, since the screen behind has no list to show it in. */
export default function ComposeForm({ draft, origin: originNow, initial, opensPost }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const tables = useTables();
  const format = useFormat();
  const ask = useAsk();
  const consent = useConsentToShare('post');
  const publish = usePublishPost();
  // The fields do not follow their source while the form is open, so neither does what they are said to start from.
  const [origin] = useState(originNow);
  const [earlierText, setEarlierText] = useState(() => {
    const typed = draft.values?.text;
    return typed !== initial.text && typed !== draft.origin?.text && typed;
  });

  const form = useEntryForm({
    namespace: 'community',
    initial,
    draft: draft.forForm(initial, origin),
    fields: postFields,
    check(values) {
      const post = postFrom(values, tables);
      if (post.kind === 'tripStory' && !post.tripId && !post.tourId) return { tripId: t('compose.tripNeeded') };
      return { text: !hasContent(post) && t('problems.emptyPost') };
    },
    async onSubmit(values) {
      const post = postFrom(values, tables);
      const sharePhotoIds = await consent(post.photoIds);
      if (!sharePhotoIds) return { photoIds: t('compose.photosPrivate') };
      const deliver = (postId) => publish({ id: postId, ...post, sharePhotoIds });
      const { id, status } = await draft.send({ values, origin }, deliver);
      toast.success(t(status === 'visible' ? 'compose.done' : 'compose.inReview'));
      if (navigation.isFocused())
        navigation.dispatch(opensPost ? StackActions.replace('Post', { id }) : StackActions.pop());
      return draft.forget();
    },
  });
  useStartingCommunity(form, origin, draft);
  const post = postFrom(
    useFormState(form, ({ values }) => values),
    tables,
  );
  const length = post.text?.length ?? 0;

  async function discard() {
    if (!(await ask('discard'))) return;
    navigation.goBack();
    await draft.forget();
  }

  function restoreText() {
    form.api.setFieldValue('text', earlierText);
    setEarlierText(null);
  }

  return (
    <Screen
      title={t('compose.title')}
      actions={hasContent(post) && <IconButton icon={Trash} label={t('discard.action')} onPress={discard} />}
      footer={<SubmitButton form={form} label={t('compose.submit')} />}
    >
      <SuspendedBanner />
      {Boolean(earlierText) && (
        <Banner tone="link" message={t('compose.sourceChanged')}>
          <Button small kind="outline" label={t('compose.earlierText')} onPress={restoreText} />
        </Banner>
      )}
      <FormField
        form={form}
        name="kind"
        as={ChipsField}
        label={t('compose.kind')}
        options={POST_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      {post.kind === 'tripStory' && (
        <FormField
          form={form}
          name="tripId"
          as={TripField}
          tour={tables.tour?.get(post.tourId)}
          onChange={(id) => form.api.setFieldValue('vehicleId', tables.trip.get(id).vehicleId)}
        />
      )}
      <FormField
        form={form}
        name="text"
        multiline
        style={styles.text}
        autoFocus={!opensPost}
        label={t('compose.text')}
        placeholder={t(`compose.prompts.${post.kind}`)}
        hint={length > COUNT_FROM && `${format.number(length)} / ${format.number(MAX_POST_LENGTH)}`}
      />
      <Row gap="md" align="flex-start">
        <FormField form={form} name="communityId" as={AudienceField} />
        <FormField form={form} name="vehicleId" as={LinkedVehicleField} />
      </Row>
      <PrivateVehicleBanner vehicleId={post.vehicleId} />
      <FormField
        form={form}
        name="photoIds"
        as={PhotoField}
        value={post.photoIds}
        label={t('compose.photos')}
        max={MAX_POST_PHOTOS}
        consent={consent}
      />
      {hasContent(post) && <PostPreview post={post} onTick={(ids) => form.api.setFieldValue('tickedPlaceIds', ids)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 140 } });
