import { EXPENSE_CATEGORIES, isFill } from '@pahiya/core/expenses';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import ChipsField from '../../components/fields/ChipsField';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormFold from '../../components/fields/FormFold';
import SwitchField from '../../components/fields/SwitchField';
import VehiclePicker from '../../components/garage/VehiclePicker';
import PhotoField from '../../components/photos/PhotoField';
import useExpenseForm from '../../hooks/expenses/useExpenseForm';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import AmountField from './AmountField';
import FillFields from './FillFields';
import FillPricing from './FillPricing';
import QuickAmounts from './QuickAmounts';
import SourceBanner from './SourceBanner';
import { CATEGORY_ICONS } from './categories';

const FOLDED = ['note', 'receiptPhotoId', 'missedFill'];

export default function ExpenseForm({ expense, vehicleId, fuelOnly, onDelete }) {
  const { t } = useTranslation('expenses');
  const [format, today] = [useFormat(), useToday()];
  const entry = useExpenseForm({ expense, vehicleId, fuelOnly });
  const { form, values, vehicle } = entry;
  const isFuel = isFill({ ...expense, ...values });
  const ofFuel = { context: values.fuelType };
  const hasSource = Boolean(expense?.maintenanceId || expense?.buildEntryId || expense?.isEstimate);
  const wasFuel = expense ? isFill(expense) : fuelOnly;

  const date = <FormField form={form} name="date" as={DateField} label={t('fields.date')} max={today} grow={isFuel} />;
  const category = !hasSource && !fuelOnly && (
    <FormField
      form={form}
      name="category"
      as={ChipsField}
      label={t('fields.category')}
      options={EXPENSE_CATEGORIES.map((value) => ({
        value,
        label: t(`categories.${value}`),
        icon: CATEGORY_ICONS[value],
      }))}
      onChange={entry.onCategoryChange}
    />
  );

  return (
    <FormScreen
      form={form}
      title={t(`${expense ? 'edit' : 'add'}${wasFuel ? 'Fuel' : 'Expense'}`, ofFuel)}
      submitLabel={values.amountInr ? t('saveAmount', { amount: format.inr(values.amountInr) }) : t('save')}
      actions={
        <FormField
          form={form}
          name="vehicleId"
          as={VehiclePicker}
          isFixed={Boolean(expense?.maintenanceId)}
          onChange={entry.onVehicleChange}
        />
      }
    >
      <FormField form={form} name="amountInr" as={AmountField} label={t('fields.amount')} autoFocus={!expense}>
        {isFuel && <FillPricing {...entry} />}
      </FormField>
      {hasSource && <SourceBanner expense={expense} />}
      {wasFuel && !expense && (
        <QuickAmounts
          vehicle={vehicle}
          value={values.amountInr}
          onChange={(amount) => form.api.setFieldValue('amountInr', format.inputs.amount.show(amount))}
        />
      )}
      {!wasFuel && category}
      {isFuel ? <FillFields {...entry} dateField={date} isNew={!expense} /> : date}
      {!isFuel && expense?.odometerKm != null && (
        <FormField
          form={form}
          name="odometerKm"
          label={t('fields.odometer')}
          unit={format.distanceUnit}
          inputMode="decimal"
        />
      )}
      <FormFold
        form={form}
        names={FOLDED}
        label={t(isFuel ? 'fields.moreForFill' : 'fields.more', ofFuel)}
        startsOpen={FOLDED.some((name) => expense?.[name])}
      >
        {isFuel && (
          <FormField
            form={form}
            name="missedFill"
            as={SwitchField}
            label={t('fields.missed', ofFuel)}
            hint={t('fields.missedHint')}
          />
        )}
        <FormField form={form} name="note" label={t('fields.note')} />
        <FormField form={form} name="receiptPhotoId" as={PhotoField} label={t('fields.receipt')} />
        {wasFuel && category}
      </FormFold>
      {expense && <Button small kind="danger" icon={Trash} label={t('deleteExpense')} onPress={onDelete} />}
    </FormScreen>
  );
}
