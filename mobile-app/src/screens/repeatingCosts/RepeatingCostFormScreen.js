import { REPEAT_UNITS, REPEATING_CATEGORIES, withoutLoggedPayments } from '@pahiya/core/expenses';
import { sumInr } from '@pahiya/core/money';
import { scheduleOf } from '@pahiya/core/repeatingCosts';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { CATEGORY_ICONS } from '../../components/expenses/categoryIcons';
import AmountField from '../../components/fields/AmountField';
import ChipsField from '../../components/fields/ChipsField';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import GoneScreen from '../../components/GoneScreen';
import useRepeatingCostForm, { fieldsOf } from '../../hooks/repeatingCosts/useRepeatingCostForm';
import { useFormState, useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useRecord, useTables, useVehicles } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import { progressWords } from '../../libs/repeatingCosts/costWords';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** What a cost that began in the past will add to the totals, said before it is saved. */
function PaidSoFar({ form }) {
  const { t } = useTranslation('repeatingCosts');
  const format = useFormat();
  const today = useToday();
  const tables = useTables();
  const cost = fieldsOf(useFormValues(form));
  if (!cost.amountInr || !cost.startsOn || cost.startsOn >= today) return null;
  const schedule = scheduleOf(cost, [], { today });
  const addedInr = sumInr(withoutLoggedPayments(tables, schedule.paid));
  const figures = { progress: progressWords(t, format, cost, schedule), amount: format.inr(addedInr) };
  return <Banner tone="link" message={t('form.soFar', figures)} />;
}

function RepeatingCostForm({ cost, vehicleId, params }) {
  const { t } = useTranslation('repeatingCosts');
  const format = useFormat();
  const { form, onCategoryChange, onEndsChange } = useRepeatingCostForm({ cost, vehicleId, params });
  const every = useFormState(form, ({ values }) => values.every);
  const ends = useFormState(form, ({ values }) => values.ends);
  const chips = (name, values, optionOf) => ({
    form,
    name,
    as: ChipsField,
    label: t(`form.${name}`),
    options: values.map((value) => ({ value, ...optionOf(value) })),
  });

  return (
    <FormScreen
      form={form}
      title={t('form.title')}
      submitLabel={t('save')}
      actions={<FormField form={form} name="vehicleId" as={VehiclePicker} />}
    >
      <FormField form={form} name="amountInr" as={AmountField} label={t('expenses:fields.amount')} autoFocus={!cost} />
      <FormField
        {...chips('category', REPEATING_CATEGORIES, (value) => ({
          label: t(`expenses:categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        onChange={onCategoryChange}
      />
      <FormField {...chips('every', REPEAT_UNITS, (value) => ({ label: t(`form.units.${value}`) }))} />
      {every === 'day' && (
        <FormField {...chips('weekdays', MONDAY_FIRST, (value) => ({ label: format.weekday(value) }))} />
      )}
      <FormField form={form} name="startsOn" as={DateField} label={t('form.startsOn')} hint={t('form.startsOnHint')} />
      <FormField
        {...chips('ends', ['never', 'count', 'endsOn'], (value) => ({ label: t(`form.endings.${value}`) }))}
        onChange={onEndsChange}
      />
      {ends === 'count' && <FormField form={form} name="count" label={t('form.count')} inputMode="numeric" />}
      {ends === 'endsOn' && <FormField form={form} name="endsOn" as={DateField} label={t('form.endsOn')} />}
      {!cost && <PaidSoFar form={form} />}
      <FormField form={form} name="note" label={t('form.note')} />
    </FormScreen>
  );
}

export default function RepeatingCostFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation('repeatingCosts');
  const cost = useRecord('repeatingCost', params.id);
  const vehicles = useVehicles();
  const vehicle = vehicles.find(({ id }) => id === params.vehicleId) ?? vehicles[0];
  if (params.id && !cost) return <GoneScreen />;
  if (!cost && !vehicle) return <NoVehiclesScreen title={t('form.title')} />;
  return <RepeatingCostForm key={params.id} cost={cost} vehicleId={vehicle?.id} params={params} />;
}
