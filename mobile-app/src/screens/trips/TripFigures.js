import { tripCost } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { explain } from '../../components/dialogs';
import Figure from '../../components/Figure';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Sum from '../../components/Sum';
import Tappable from '../../components/Tappable';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';
import { roughInr } from './wording';

/** A trip's distance, large, over its time, fuel and cost. */
export default function TripFigures({ trip, vehicle, timeLabel, time, isLive }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { fuelUsed, estCostInr } = tripCost(trip, vehicle);
  const fuelType = trip.fuelType ?? vehicle.fuelType;
  const distance = trip.distanceKm / format.kmPerUnit;
  const fuel =
    fuelUsed === null
      ? { value: format.quantity(null) }
      : { value: format.number(fuelUsed, 2), unit: format.fuelUnit(fuelType) };
  // A finished trip shows its paise where they fit, to match the expense that it can become.
  const cost = isLive || estCostInr >= 1000 ? roughInr(format, estCostInr) : format.inr(estCostInr);
  const costLabel = t('figures:trip.label', { context: fuelType });
  const costFigure = (
    <Figure testID="trip-cost" label={costLabel} value={cost} color="highlight" grow={estCostInr === null} />
  );

  function showSum() {
    const terms = [
      { label: t('distance'), value: format.distance(trip.distanceKm, 2) },
      { label: t('figures:trip.mileage'), value: format.mileage(trip.mileageKmpl ?? vehicle.mileageKmpl, fuelType) },
      { label: t('figures:trip.price', { unit: format.fuelUnit(fuelType) }), value: formatRate(trip.fuelPricePerUnit) },
    ];
    const [km, mileage, price] = terms.map(({ value }) => value);
    const result = { label: t('cost'), note: `${km} ÷ ${mileage} × ${price}`, value: format.inr(estCostInr) };
    explain(costLabel, <Sum terms={terms} result={result} />);
  }

  return (
    <Stack gap="sm">
      <Figure
        testID="trip-distance"
        label={t('distance')}
        value={format.number(distance, distance < 1 ? 2 : 1, { padded: isLive })}
        unit={format.distanceUnit}
        size={isLive ? 'giant' : 'figure'}
      />
      <Row gap="xs" align="flex-end">
        <Figure testID="trip-time" label={timeLabel} value={time} grow />
        <Figure
          testID="trip-fuel"
          label={t(fuelType === 'electric' ? 'energy' : 'fuel')}
          {...fuel}
          style={styles.fuel}
        />
        {estCostInr === null ? (
          costFigure
        ) : (
          <Tappable style={styles.cost} onPress={showSum}>
            {costFigure}
          </Tappable>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Its label is the longest word in Tamil.
  fuel: { flex: 1.1 },
  cost: { flex: 1, minHeight: 44, justifyContent: 'flex-end' },
});
