import { RECORD_TYPES } from '@pahiya/core/records';
import { scheduleIn } from '@pahiya/core/repeatingCosts';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import AmountField from '../../components/fields/AmountField';
import ChipsField from '../../components/fields/ChipsField';
import FormField from '../../components/fields/FormField';
import SaveAmountButton from '../../components/fields/SaveAmountButton';
import FormScreen from '../../components/FormScreen';
import GoneScreen from '../../components/GoneScreen';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';
import useChangePayment from '../../hooks/repeatingCosts/useChangePayment';
import useEntryForm from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useTables } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import { costName, whenItRepeats } from '../../libs/repeatingCosts/costWords';

function PaymentForm({ cost, payment }) {
  const { t } = useTranslation('repeatingCosts');
  const navigation = useNavigation();
  const format = useFormat();
  const changePayment = useChangePayment();
  const form = useEntryForm({
    initial: { amountInr: payment.amountInr, kind: 'once' },
    fields: { amountInr: RECORD_TYPES.repeatingCost.fields.amountInr },
    inputs: { amountInr: format.inputs.amount },
    async onSubmit({ kind, amountInr }) {
      const isUsual = kind === 'once' && amountInr === payment.usualInr;
      const change = kind === 'skip' ? { kind } : { kind, amountInr };
      if (await changePayment(payment, isUsual ? undefined : change)) navigation.goBack();
      else if (kind === 'skip') form.fill('kind', 'once');
    },
  });

  function skip() {
    form.fill('amountInr', payment.amountInr);
    form.fill('kind', 'skip');
    return form.submit();
  }

  return (
    <FormScreen form={form} title={costName(t, cost)} footer={<SaveAmountButton form={form} />}>
      {payment.isSkipped && <Banner tone="link" message={t('payment.isSkipped')} />}
      <FormField form={form} name="amountInr" as={AmountField} label={t('expenses:fields.amount')}>
        <Text variant="small" color="quiet" align="center">
          {format.weekdayDate(payment.date)}
        </Text>
      </FormField>
      <FormField
        form={form}
        name="kind"
        as={ChipsField}
        label={t('payment.appliesTo')}
        options={['once', 'onward'].map((value) => ({ value, label: t(`payment.kinds.${value}`) }))}
      />
      {!payment.isSkipped && <Button small kind="plain" label={t('payment.skip')} onPress={skip} />}
      <RowCard>
        <ListRow
          icon={Repeat}
          title={t('payment.seeAll')}
          subtitle={whenItRepeats(t, format, cost)}
          onPress={() => navigation.popTo('RepeatingCost', { id: cost.id })}
        />
      </RowCard>
    </FormScreen>
  );
}

/** Skips or changes the payment that a repeating cost makes on one `date`. */
export default function PaymentFormScreen({ route: { params } }) {
  const tables = useTables();
  const today = useToday();
  const cost = tables.repeatingCost?.get(params.id);
  const payments = cost ? scheduleIn(tables, cost, today).payments : [];
  const payment = params.date ? payments.findLast(({ date }) => date === params.date) : payments.at(-1);
  return payment ? <PaymentForm key={payment.id} cost={cost} payment={payment} /> : <GoneScreen />;
}
