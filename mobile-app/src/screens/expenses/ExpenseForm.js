import { CHARGE_KINDS, isFill, PRIVATE_CATEGORIES } from '@pahiya/core/expenses';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import AmountField from '../../components/fields/AmountField';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormFold from '../../components/fields/FormFold';
import SaveAmountButton from '../../components/fields/SaveAmountButton';
import SwitchField from '../../components/fields/SwitchField';
import FormScreen from '../../components/FormScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import PhotoField from '../../components/photos/PhotoField';
import SegmentedTabs from '../../components/SegmentedTabs';
import useExpenseForm from '../../hooks/expenses/useExpenseForm';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import { figuresOf, isFreeCharge } from '../../libs/expenses/expenseValues';
import CategoryField from './CategoryField';
import FillAmount from './FillAmount';
import FillFields from './FillFields';
import QuickAmounts from './QuickAmounts';
import RecentEntries from './RecentEntries';
import SourceBanner from './SourceBanner';

const FOLDED = ['note', 'receiptPhotoId', 'missedFill'];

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
  const isPrivate = PRIVATE_CATEGORIES.includes(choices.category);
  const amountOf = (values) => (isFuel ? figuresOf(values, entry.local?.pricePerUnit) : values).amountInr;

  const date = <FormField form={form} name="date" as={DateField} label={t('fields.date')} max={today} grow={isFuel} />;
  const category = !hasSource && !fuelOnly && !isFree && (
    <FormField
      form={form}
      name="category"
      as={CategoryField}
      fuelType={vehicle?.fuelType}
      onChange={entry.onCategoryChange}
    />
  );

  return (
    <FormScreen
      form={form}
      title={t(`${expense ? 'edit' : 'add'}${wasFuel ? 'Fuel' : 'Expense'}`, ofFuel)}
      footer={<SaveAmountButton form={form} amountOf={amountOf} />}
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
      {trip && isFuel && <Banner tone="link" message={t('estimate.realPurchase', ofFuel)} />}
      {wasFuel && !expense && !isFree && <QuickAmounts form={form} vehicle={vehicle} />}
      {!expense && !isFuel && <RecentEntries vehicleId={vehicle.id} onRepeat={entry.repeat} />}
      {!wasFuel && category}
      {isPrivate && !expense && (
        <Button small kind="outline" icon={Repeat} label={t('makeRepeating')} onPress={entry.makeRepeating} />
      )}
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
        {!isFree && !isPrivate && (
          <FormField form={form} name="receiptPhotoId" as={PhotoField} label={t('fields.receipt')} />
        )}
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
