import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';
import Button from '../Button';

/** Offers the state's `price` in place of the city's old one. A tap types it into the form's field `name`. */
export default function NewerPriceButton({ form, name, price }) {
  const { t } = useTranslation('expenses');
  const { inputs } = useFormat();
  return (
    <Button
      kind="link"
      label={t('pricing.useNewer', { rate: formatRate(price.pricePerUnit), origin: price.origin })}
      onPress={() => form.api.setFieldValue(name, inputs.amount.show(price.pricePerUnit))}
    />
  );
}
