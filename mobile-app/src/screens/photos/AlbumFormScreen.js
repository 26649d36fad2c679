import { RECORD_TYPES } from '@pahiya/core/records';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import ChipsField from '../../components/fields/ChipsField';
import FormField from '../../components/fields/FormField';
import useEntryForm from '../../hooks/useEntryForm';
import useLimit from '../../hooks/useLimit';
import { useAllVehicles, useRecord } from '../../hooks/useRecords';
import { useFormSave, useNewId } from '../../hooks/useSave';

function AlbumForm({ navigation, album, vehicleId }) {
  const { t } = useTranslation('photos');
  const save = useFormSave();
  const newId = useNewId();
  const vehicles = useAllVehicles();
  const hasRoom = useLimit('album');

  const form = useEntryForm({
    initial: {
      name: album?.name,
      vehicleId: album ? album.vehicleId : vehicles.find(({ id }) => id === vehicleId)?.id,
    },
    fields: RECORD_TYPES.album.fields,
    async onSubmit(values, changed) {
      if (!album && !hasRoom()) return;
      const id = album?.id ?? newId();
      if (!(await save([{ type: 'album', id, set: album ? changed : values }]))) return;
      if (album) navigation.goBack();
      else navigation.replace('Album', { id });
    },
  });
  const options = [
    { value: null, label: t('album.noVehicle') },
    ...vehicles.map(({ id, model }) => ({ value: id, label: model })),
  ];

  return (
    <FormScreen form={form} title={t(album ? 'album.rename' : 'albums.add')} submitLabel={t('album.save')}>
      <FormField
        form={form}
        name="name"
        label={t('album.name')}
        placeholder={t('album.nameExample')}
        onSubmitEditing={form.submit}
        autoFocus
        required
      />
      {vehicles.length > 0 && (
        <FormField form={form} name="vehicleId" as={ChipsField} label={t('album.vehicle')} options={options} />
      )}
    </FormScreen>
  );
}

export default function AlbumFormScreen({ navigation, route }) {
  const { id, vehicleId } = route.params ?? {};
  const album = useRecord('album', id);
  return id && !album ? <GoneScreen /> : <AlbumForm {...{ navigation, album, vehicleId }} />;
}
