import { useTranslation } from 'react-i18next';
import AmountField from '../../components/fields/AmountField';
import FormField from '../../components/fields/FormField';
import Text from '../../components/Text';
import { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { figuresOf, isFreeCharge } from '../../libs/expenses/expenseValues';
import FillPricing from './FillPricing';

/** A fill's one big figure: its rupees with what they buy, or the kWh of a free charge. */
export default function FillAmount({ entry, autoFocus }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const { form, choices, local, onFigureChange } = entry;
  const figures = figuresOf(useFormValues(form), local?.pricePerUnit);

  if (isFreeCharge(choices)) {
    return (
      <FormField
        key="free"
        form={form}
        name="quantity"
        as={AmountField}
        label={t('fields.quantity')}
        unit={format.fuelUnit(choices.fuelType)}
        autoFocus={autoFocus}
      >
        <Text variant="small" color="quiet" align="center">
          {t('charge.freeHint')}
        </Text>
      </FormField>
    );
  }
  return (
    <FormField
      form={form}
      name="amountInr"
      as={AmountField}
      label={t('fields.amount')}
      workedOut={figures.amountInr && format.inputs.amount.show(figures.amountInr)}
      autoFocus={autoFocus}
      onChange={onFigureChange}
    >
      <FillPricing {...entry} figures={figures} />
    </FormField>
  );
}
