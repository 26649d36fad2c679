import { tripCost } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import Figure from '../../components/Figure';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import useFormat from '../../hooks/useFormat';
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
  return (
    <Stack gap="sm">
      <Figure
        testID="trip-distance"
        label={t('distance')}
        value={format.number(distance, distance < 1 ? 2 : 1, { padded: isLive })}
        unit={format.distanceUnit}
        size={isLive ? 'giant' : 'figure'}
      />
      <Row align="flex-end">
        <Figure testID="trip-time" label={timeLabel} value={time} grow />
        <Figure testID="trip-fuel" label={t(fuelType === 'electric' ? 'energy' : 'fuel')} {...fuel} grow />
        <Figure testID="trip-cost" label={t('cost')} value={cost} color="highlight" grow />
      </Row>
    </Stack>
  );
}
