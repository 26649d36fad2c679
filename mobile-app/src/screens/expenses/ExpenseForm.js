import { CHARGE_KINDS, EXPENSE_CATEGORIES, isFill } from '@pahiya/core/expenses';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import SegmentedTabs from '../../components/SegmentedTabs';
import ChipsField from '../../components/fields/ChipsField';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormFold from '../../components/fields/FormFold';
import SubmitButton from '../../components/fields/SubmitButton';
import SwitchField from '../../components/fields/SwitchField';
import VehiclePicker from '../../components/garage/VehiclePicker';
import PhotoField from '../../components/photos/PhotoField';
import useExpenseForm from '../../hooks/expenses/useExpenseForm';
import { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import { figuresOf, isFreeCharge } from '../../libs/expenses/expenseValues';
import AmountField from './AmountField';
import FillAmount from './FillAmount';
import FillFields from './FillFields';
import QuickAmounts from './QuickAmounts';
import SourceBanner from './SourceBanner';
import { CATEGORY_ICONS } from './categories';

const FOLDED = ['note', 'receiptPhotoId', 'missedFill'];

function SaveButton({ form, local, isFuel }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const values = useFormValues(form);
  const { amountInr } = isFuel ? figuresOf(values, local?.pricePerUnit) : values;
  return (
    <SubmitButton form={form} label={amountInr ? t('saveAmount', { amount: format.inr(amountInr) }) : t('save')} />
  );
}

export default function ExpenseForm({ expense, trip, params, fuelOnly, onDelete }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const today = useToday();
  const entry = useExpenseForm({ expense, trip, params, fuelOnly });
  const { form, choices, vehicle } = entry;
  const isFuel = isFill({ ...expense, ...choices });
  const isFree = isFreeCharge(choices);
  const ofFuel = { context: choices.fuelType };
  const hasSource = Boolean(expense?.maintenanceId || expense?.buildEntryId || expense?.isEstimate);
  const wasFuel = expense ? isFill(expense) : fuelOnly;

  const date = <FormField form={form} name="date" as={DateField} label={t('fields.date')} max={today} grow={isFuel} />;
  const category = !hasSource && !fuelOnly && !isFree && (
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
      footer={<SaveButton form={form} local={entry.local} isFuel={isFuel} />}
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
      {isFuel && choices.fuelType === 'electric' && (
        <FormField
          form={form}
          name="chargePlace"
          as={SegmentedTabs}
          options={CHARGE_KINDS.map((value) => ({ value, label: t(`charge.kinds.${value}`) }))}
          onChange={entry.onChargePlaceChange}
        />
      )}
      {isFuel ? (
        <FillAmount entry={entry} autoFocus={!expense} />
      ) : (
        <FormField form={form} name="amountInr" as={AmountField} label={t('fields.amount')} autoFocus={!expense} />
      )}
      {hasSource && <SourceBanner expense={expense} />}
      {trip && <Banner tone="link" message={t('estimate.realPurchase', ofFuel)} />}
      {wasFuel && !expense && !isFree && <QuickAmounts form={form} vehicle={vehicle} />}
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
        label={isFree ? t('fields.moreForFree') : t(isFuel ? 'fields.moreForFill' : 'fields.more', ofFuel)}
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
        {!isFree && <FormField form={form} name="receiptPhotoId" as={PhotoField} label={t('fields.receipt')} />}
        {wasFuel && category}
      </FormFold>
      {expense && (
        <Button
          small
          kind="danger"
          icon={Trash}
          label={t(expense.isFree ? 'charge.delete' : 'deleteExpense')}
          onPress={onDelete}
        />
      )}
    </FormScreen>
  );
}
