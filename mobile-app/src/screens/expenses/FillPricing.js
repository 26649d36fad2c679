import { fillsIn, lastFillOf } from '@pahiya/core/expenses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import NewerPriceButton from '../../components/expenses/NewerPriceButton';
import FormField from '../../components/fields/FormField';
import { useAccount } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import { formatRate } from '../../libs/expenses/formatRate';
import { TARGET } from '../../theme';

function whyNoPrice({ date, chargePlace }, local, today) {
  if (date < today) return 'pastDay';
  return chargePlace ?? (local.hasFailed ? 'failed' : 'unlisted');
}

/** What the amount buys, in a line that opens into its price and quantity. `figures` are those worked out so far. */
export default function FillPricing({ form, choices, vehicle, local, figures, onFigureChange }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const today = useToday();
  const account = useAccount();
  const { quantity, rate } = figures;
  const { fuelType } = choices;
  const unit = format.fuelUnit(fuelType);

  // An owner who saved the last fill with no price has been asked once, and does not care for mileage.
  const [wasAsked] = useState(() => {
    const last = lastFillOf(vehicle, fillsIn(account.state.getState().tables, vehicle.id), fuelType);
    return Boolean(last && !last.quantity);
  });
  const [isOpen, setOpen] = useState(false);
  const lacksPrice = Boolean(local) && !local.isPending && !local.pricePerUnit;
  if (lacksPrice && !isOpen && (!wasAsked || choices.date < today)) setOpen(true);

  const newer = local?.newer && rate === local.pricePerUnit && (
    <NewerPriceButton form={form} name="pricePerUnit" price={local.newer} />
  );

  if (!isOpen) {
    const price = rate
      ? t(quantity ? 'pricing.at' : 'pricing.each', { rate: formatRate(rate), unit })
      : t('pricing.none');
    return (
      <>
        <Tappable onPress={() => setOpen(true)} style={styles.line}>
          <Text variant="small" color="quiet" align="center">
            {Boolean(quantity) && <Text variant="tag">{`${format.quantity(quantity, fuelType)} `}</Text>}
            {[price, rate === local?.pricePerUnit && local.origin].filter(Boolean).join(' · ')}
            {' · '}
            <Text variant="tag" color="link">
              {t(rate ? 'pricing.change' : 'pricing.add')}
            </Text>
          </Text>
        </Tappable>
        {newer}
      </>
    );
  }

  return (
    <Stack gap="sm">
      <Text variant="small" color="quiet" align="center">
        {t(lacksPrice ? `pricing.ask.${whyNoPrice(choices, local, today)}` : 'pricing.anyTwo')}
      </Text>
      <Row align="flex-start">
        <FormField
          form={form}
          name="pricePerUnit"
          label={t('fields.price', { unit })}
          prefix="₹"
          placeholder={rate ? format.number(rate, 2) : undefined}
          inputMode="decimal"
          onChange={onFigureChange}
          grow
        />
        <FormField
          form={form}
          name="quantity"
          label={t('fields.quantity')}
          unit={unit}
          placeholder={quantity ? format.number(quantity, 2) : undefined}
          inputMode="decimal"
          onChange={onFigureChange}
          grow
        />
      </Row>
      {newer}
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TARGET, justifyContent: 'center' } });
