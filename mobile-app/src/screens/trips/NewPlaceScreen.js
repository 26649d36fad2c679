import { RECORD_TYPES } from '@pahiya/core/records';
import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import Loading from '../../components/Loading';
import useTrack from '../../hooks/trips/useTrack';
import useEntryForm, { useFormState } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useNewId, useSave } from '../../hooks/useSave';
import FinishedTripFrame from './FinishedTripFrame';
import PlaceFields from './PlaceFields';
import PositionField, { spotAlong } from './PositionField';

const BILL_AT = { restaurant: 'food', hotel: 'stay' };
const FIELDS = { ...RECORD_TYPES.savedPlace.fields, amountInr: RECORD_TYPES.tripBill.fields.amountInr.nullable() };

function NewPlace({ trip, navigation }) {
  const { t } = useTranslation('trips');
  const save = useSave();
  const newId = useNewId();
  const track = useTrack(trip);
  const givenShare = Number(useRoute().params.share);

  const form = useEntryForm({
    initial: {
      category: 'restaurant',
      name: null,
      note: null,
      amountInr: null,
      share: givenShare >= 0 && givenShare <= 1 ? givenShare : 1,
    },
    fields: FIELDS,
    inputs: { amountInr: useFormat().inputs.amount },
    async onSubmit({ share, amountInr, ...place }) {
      const spot = track.data && spotAlong(trip, track.data.trail, share);
      const ops = [{ type: 'savedPlace', id: newId(), set: { ...place, ...spot, tripId: trip.id } }];
      const bill = { tripId: trip.id, category: BILL_AT[place.category], amountInr, note: place.name };
      if (amountInr) ops.push({ type: 'tripBill', id: newId(), set: bill });
      if (await save(ops, { message: t('places.saved') })) navigation.goBack();
    },
  });
  const takesBill = useFormState(form, ({ values }) => values.category in BILL_AT);

  return (
    <FormScreen form={form} title={t('places.add')} submitLabel={t('places.save')}>
      {track.isLoading && <Loading />}
      {track.data && <FormField form={form} name="share" as={PositionField} trip={trip} track={track.data} />}
      <PlaceFields form={form} onCategory={(category) => category in BILL_AT || form.fill('amountInr', null)} />
      {takesBill && (
        <FormField form={form} name="amountInr" label={t('bills.optional')} prefix="₹" inputMode="decimal" />
      )}
    </FormScreen>
  );
}

export default function NewPlaceScreen() {
  return <FinishedTripFrame as={NewPlace} />;
}
