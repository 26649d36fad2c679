import { RECORD_TYPES } from '@pahiya/core/records';
import { TRIP_BILL_CATEGORIES } from '@pahiya/core/trips';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../components/fields/ChipsField';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import IconButton from '../../components/IconButton';
import { PAYMENT_ICONS } from '../../components/trips/placeIcons';
import useDeleteAndLeave from '../../hooks/useDeleteAndLeave';
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { useFormSave, useNewId } from '../../hooks/useSave';
import { paymentKind } from './wording';

function TripBillForm({ navigation, onDelete, bill: { id, tripId, category, amountInr = null, note = null } }) {
  const { t } = useTranslation('trips');
  const save = useFormSave();
  const newId = useNewId();
  const options = TRIP_BILL_CATEGORIES.map((value) => ({
    value,
    label: paymentKind(t, value),
    icon: PAYMENT_ICONS[value],
  }));

  const form = useEntryForm({
    initial: { category, amountInr, note },
    fields: RECORD_TYPES.tripBill.fields,
    inputs: { amountInr: useFormat().inputs.amount },
    async onSubmit(values, changed) {
      const op = id ? { id, set: changed } : { id: newId(), set: { ...values, tripId } };
      if (await save([{ type: 'tripBill', ...op }])) navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(id ? 'bills.edit' : 'bills.add')}
      submitLabel={t('bills.save')}
      actions={id && <IconButton icon={Trash} color="bad" label={t('bills.delete')} onPress={onDelete} />}
    >
      <FormField
        form={form}
        name="amountInr"
        label={t('bills.amount')}
        prefix="₹"
        inputMode="decimal"
        autoFocus={!id}
        required
      />
      <FormField form={form} name="category" as={ChipsField} label={t('places.category')} options={options} />
      <FormField form={form} name="note" label={t('places.note')} hint={t('bills.private')} />
    </FormScreen>
  );
}

export default function TripBillFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('trips');
  const { isLeaving, deleteAndLeave } = useDeleteAndLeave();
  const saved = useRecord('tripBill', params.id);
  const trip = useRecord('trip', params.tripId);
  const category = TRIP_BILL_CATEGORIES.find((one) => one === params.category) ?? 'food';
  const bill = saved ?? (trip && { tripId: trip.id, category });
  if (!bill) return isLeaving ? null : <GoneScreen />;
  const erase = () => deleteAndLeave('tripBill', bill.id, t('bills.deleted'));
  return <TripBillForm navigation={navigation} bill={bill} onDelete={erase} />;
}
