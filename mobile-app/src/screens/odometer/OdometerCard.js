import { vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import useFormat from '../../hooks/useFormat';
import { useOdometer } from '../../hooks/useRecords';

/** A vehicle's odometer, over the reading and the trips that it is the sum of. */
export default function OdometerCard({ vehicle }) {
  const { t } = useTranslation('odometer');
  const format = useFormat();
  const { km, reading, meterChanges } = useOdometer(vehicle.id);
  const sum = reading && {
    km: format.distance(reading.km, 0),
    date: format.date(reading.date),
    trips: format.distance(km - reading.km, 0),
  };
  return (
    <HeroCard>
      <Figure
        testID="odometer"
        size="figure"
        label={vehicleName(vehicle)}
        value={reading || km ? format.distanceValue(km, 0) : '—'}
        unit={format.distanceUnit}
        note={reading ? t(km > reading.km ? 'lastAndTrips' : 'last', sum) : t('none')}
      />
      {meterChanges.length > 0 && (
        <Figure
          label={t('meter.total')}
          value={format.distanceValue(reading.totalKm + km - reading.km, 0)}
          unit={format.distanceUnit}
        />
      )}
    </HeroCard>
  );
}
