import { datedWithin } from '@pahiya/core/expenses';
import { sumInr, toPaise } from '@pahiya/core/money';
import { pickFields, RECORD_TYPES, recordsLinkedTo } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import AmountField from '../../components/fields/AmountField';
import ChipsField from '../../components/fields/ChipsField';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormFold from '../../components/fields/FormFold';
import SaveAmountButton from '../../components/fields/SaveAmountButton';
import SwitchField from '../../components/fields/SwitchField';
import FormScreen from '../../components/FormScreen';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import GoneScreen from '../../components/GoneScreen';
import Text from '../../components/Text';
import { useEarningVehicles } from '../../hooks/ownership/useOwnership';
import { useAccount } from '../../hooks/useAccount';
import useDeleteAndLeave from '../../hooks/useDeleteAndLeave';
import useEntryForm, { useFormState } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useRecord, useVehicles } from '../../hooks/useRecords';
import { useFormSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import { PAID_BY, paidByName } from '../../libs/earnings/paidBy';

const { fields } = RECORD_TYPES.earning;
const FOLDED = ['otherApp', 'note'];

/** It is optional, so a second tap lets the choice go. */
function PaidByField({ value, onChange, ...field }) {
  const { t } = useTranslation('earnings');
  const options = PAID_BY.map((one) => ({ value: one, label: paidByName(t, one) }));
  return (
    <ChipsField {...field} options={options} value={value} onChange={(one) => onChange(one === value ? null : one)} />
  );
}

function EarningForm({ earning, vehicleId, date, onDelete }) {
  const { t } = useTranslation('earnings');
  const navigation = useNavigation();
  const format = useFormat();
  const account = useAccount();
  const today = useToday();
  const save = useFormSave();
  const [id] = useState(() => earning?.id ?? account.newId());
  const isListed = PAID_BY.includes(earning?.paidBy);

  const form = useEntryForm({
    initial: {
      vehicleId,
      amountInr: earning?.amountInr,
      date: earning?.date ?? fields.date.safeParse(date).data ?? today,
      paidBy: isListed ? earning.paidBy : null,
      otherApp: isListed ? null : earning?.paidBy,
      note: earning?.note,
      isDayTotal: false,
    },
    fields: { ...fields, otherApp: fields.paidBy },
    inputs: { amountInr: format.inputs.amount },
    check: ({ isDayTotal, amountInr }) => ({
      amountInr:
        isDayTotal && amountInr && amountInr <= loggedInr && t('form.totalTooSmall', { amount: format.inr(loggedInr) }),
    }),
    async onSubmit({ isDayTotal, otherApp, ...values }, changed) {
      const amountInr = isDayTotal ? toPaise(values.amountInr - loggedInr) / 100 : values.amountInr;
      const whole = { ...values, amountInr, paidBy: otherApp ?? values.paidBy };
      const set = earning ? pickFields(whole, [...Object.keys(changed), 'otherApp' in changed && 'paidBy']) : whole;
      const message = earning ? t('saved') : t('form.added', { amount: format.inr(amountInr) });
      if (await save([{ type: 'earning', id, set }], { message })) navigation.goBack();
    },
  });
  const chosenId = useFormState(form, ({ values }) => values.vehicleId);
  const day = useFormState(form, ({ values }) => values.date);
  const loggedInr = useMemo(() => {
    const earnings = recordsLinkedTo(account.state.getState().tables.earning, 'vehicleId', chosenId);
    return sumInr(datedWithin({ from: day, to: day }, earnings));
  }, [account, chosenId, day]);

  return (
    <FormScreen
      form={form}
      title={t(earning ? 'editFare' : 'addFare')}
      footer={<SaveAmountButton form={form} />}
      actions={<FormField form={form} name="vehicleId" as={VehiclePicker} />}
    >
      <FormField form={form} name="amountInr" as={AmountField} label={t('expenses:fields.amount')} autoFocus={!earning}>
        <Text variant="small" color="quiet" align="center">
          {t('form.hint')}
        </Text>
      </FormField>
      <FormField
        form={form}
        name="paidBy"
        as={PaidByField}
        label={t('form.paidBy')}
        onChange={() => form.fill('otherApp', null)}
      />
      <FormField form={form} name="date" as={DateField} label={t('expenses:fields.date')} max={today} />
      {!earning && loggedInr > 0 && (
        <FormField
          form={form}
          name="isDayTotal"
          as={SwitchField}
          label={t('form.dayTotal')}
          hint={t('form.dayTotalHint', { amount: format.inr(loggedInr) })}
        />
      )}
      <FormFold
        form={form}
        names={FOLDED}
        label={t('form.more')}
        startsOpen={Boolean(earning?.note || (earning?.paidBy && !isListed))}
      >
        <FormField form={form} name="otherApp" label={t('form.otherApp')} onChange={() => form.fill('paidBy', null)} />
        <FormField form={form} name="note" label={t('expenses:fields.note')} />
      </FormFold>
      {earning && <Button small kind="danger" icon={Trash} label={t('deleteFare')} onPress={onDelete} />}
    </FormScreen>
  );
}

export default function EarningFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation('earnings');
  const earning = useRecord('earning', params.id);
  const named = useRecord('vehicle', earning?.vehicleId ?? params.vehicleId);
  const [earner] = useEarningVehicles();
  const [usual] = useVehicles();
  const { isLeaving, deleteAndLeave } = useDeleteAndLeave();
  const vehicle = named ?? earner ?? usual;
  if (params.id && !earning) return isLeaving ? null : <GoneScreen />;
  if (!vehicle) return <NoVehiclesScreen title={t('addFare')} />;
  return (
    <EarningForm
      key={params.id}
      earning={earning}
      vehicleId={vehicle.id}
      date={params.date}
      onDelete={() => deleteAndLeave('earning', earning.id, t('deleted'))}
    />
  );
}
