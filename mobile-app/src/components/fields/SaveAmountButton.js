import { useTranslation } from 'react-i18next';
import { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import SubmitButton from './SubmitButton';

/** A form's button that names the amount which it will save, so that a slip is seen. */
export default function SaveAmountButton({ form, amountOf = ({ amountInr }) => amountInr }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const amountInr = amountOf(useFormValues(form));
  return (
    <SubmitButton form={form} label={amountInr ? t('saveAmount', { amount: format.inr(amountInr) }) : t('save')} />
  );
}
