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
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { useFormSave, useNewId } from '../../hooks/useSave';
import { paymentKind } from './wording';

function TripBillForm({ navigation, bill: { id, tripId, category, amountInr = null, note = null } }) {
  const { t } = useTranslation('trips');
  const save = useFormSave();
  const newId = useNewId();
  const options = TRIP_BILL_CATEGORIES.map((value) => ({
    value,
    label: paymentKind(t, value),
    icon: PAYMENT_ICONS[value],
  }));

  async function saveAndLeave(op, saving) {
    if (await save([{ type: 'tripBill', id: id ?? newId(), ...op }], saving)) navigation.goBack();
  }
  const form = useEntryForm({
    initial: { category, amountInr, note },
    fields: RECORD_TYPES.tripBill.fields,
    inputs: { amountInr: useFormat().inputs.amount },
    onSubmit: (values, changed) => saveAndLeave({ set: id ? changed : { ...values, tripId } }),
  });
  const erase = () => saveAndLeave({ delete: true }, { message: t('bills.deleted'), undoable: true });

  return (
    <FormScreen
      form={form}
      title={t(id ? 'bills.edit' : 'bills.add')}
      submitLabel={t('bills.save')}
      actions={id && <IconButton icon={Trash} color="bad" label={t('bills.delete')} onPress={erase} />}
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
  const saved = useRecord('tripBill', params.id);
  const trip = useRecord('trip', params.tripId);
  const category = TRIP_BILL_CATEGORIES.find((one) => one === params.category) ?? 'food';
  const bill = saved ?? (trip && { tripId: trip.id, category });
  return bill ? <TripBillForm navigation={navigation} bill={bill} /> : <GoneScreen />;
}
