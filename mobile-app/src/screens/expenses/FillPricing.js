import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import FormField from '../../components/fields/FormField';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';
import { TARGET } from '../../theme';

/** What the amount buys, in a line that opens into its price and quantity. Typing either works out the other. */
export default function FillPricing({ form, values, pricing, local, asksPrice }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  if (asksPrice && !isOpen) setOpen(true);
  const { quantity, rate } = pricing;
  const unit = format.fuelUnit(values.fuelType);

  if (!isOpen) {
    const price = rate
      ? t(quantity ? 'pricing.at' : 'pricing.each', { rate: formatRate(rate), unit })
      : t('pricing.none');
    return (
      <Tappable onPress={() => setOpen(true)} style={styles.line}>
        <Text variant="small" color="quiet" align="center">
          {Boolean(quantity) && <Text variant="tag">{`${format.quantity(quantity, values.fuelType)} `}</Text>}
          {[price, local?.origin].filter(Boolean).join(' · ')}
          {' · '}
          <Text variant="tag" color="link">
            {t(rate ? 'pricing.change' : 'pricing.add')}
          </Text>
        </Text>
      </Tappable>
    );
  }

  return (
    <Stack gap="sm">
      <Text variant="small" color="quiet" align="center">
        {t(local && !local.pricePerUnit ? 'pricing.ask' : 'pricing.either')}
      </Text>
      <Row align="flex-start">
        <FormField
          form={form}
          name="pricePerUnit"
          label={t('fields.price', { unit })}
          prefix="₹"
          placeholder={rate ? format.number(rate, 2) : undefined}
          inputMode="decimal"
          onChange={() => form.fill('quantity', null)}
          grow
        />
        <FormField
          form={form}
          name="quantity"
          label={t('fields.quantity')}
          unit={unit}
          placeholder={quantity ? format.number(quantity, 2) : undefined}
          inputMode="decimal"
          onChange={() => form.fill('pricePerUnit', null)}
          grow
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TARGET, justifyContent: 'center' } });
