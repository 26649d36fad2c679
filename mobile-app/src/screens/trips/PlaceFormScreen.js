import { RECORD_TYPES } from '@pahiya/core/records';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import IconButton from '../../components/IconButton';
import useEntryForm from '../../hooks/useEntryForm';
import { useRecord } from '../../hooks/useRecords';
import { useFormSave } from '../../hooks/useSave';
import OsmCredit from './OsmCredit';
import PlaceFields from './PlaceFields';

function PlaceForm({ navigation, place }) {
  const { t } = useTranslation('trips');
  const save = useFormSave();
  const { id, category, name, note } = place;

  async function saveAndLeave(op, options) {
    if (await save([{ type: 'savedPlace', id, ...op }], options)) navigation.goBack();
  }
  const form = useEntryForm({
    initial: { category, name, note },
    fields: RECORD_TYPES.savedPlace.fields,
    onSubmit: (_, set) => saveAndLeave({ set }),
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
      <OsmCredit places={[place]} />
    </FormScreen>
  );
}

export default function PlaceFormScreen({ navigation, route }) {
  const place = useRecord('savedPlace', route.params.id);
  return place ? <PlaceForm navigation={navigation} place={place} /> : <GoneScreen />;
}
