import { RECORD_TYPES } from '@pahiya/core/records';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import IconButton from '../../components/IconButton';
import useTrack from '../../hooks/trips/useTrack';
import useEntryForm from '../../hooks/useEntryForm';
import { useRecord } from '../../hooks/useRecords';
import { useFormSave } from '../../hooks/useSave';
import OsmCredit from './OsmCredit';
import PlaceFields from './PlaceFields';
import PositionField, { spotAlong } from './PositionField';

function PlaceForm({ navigation, place, trip }) {
  const { t } = useTranslation('trips');
  const save = useFormSave();
  const track = useTrack(trip).data;
  const { id, category, name, note } = place;

  async function saveAndLeave(op, options) {
    if (await save([{ type: 'savedPlace', id, ...op }], options)) navigation.goBack();
  }
  const form = useEntryForm({
    initial: { category, name, note, share: null },
    fields: RECORD_TYPES.savedPlace.fields,
    onSubmit: (_, { share, ...set }) =>
      saveAndLeave({ set: { ...set, ...(track && share !== undefined && spotAlong(trip, track.trail, share)) } }),
  });
  const erase = () => saveAndLeave({ delete: true }, { message: t('places.deleted'), undoable: true });

  return (
    <FormScreen
      form={form}
      title={t('places.edit')}
      submitLabel={t('places.save')}
      actions={<IconButton icon={Trash} color="bad" label={t('places.delete')} onPress={erase} />}
    >
      <PlaceFields form={form} />
      {track && <FormField form={form} name="share" as={PositionField} trip={trip} track={track} place={place} />}
      <OsmCredit places={[place]} />
    </FormScreen>
  );
}

export default function PlaceFormScreen({ navigation, route }) {
  const place = useRecord('savedPlace', route.params.id);
  const trip = useRecord('trip', place?.tripId);
  return trip ? <PlaceForm navigation={navigation} place={place} trip={trip} /> : <GoneScreen />;
}
