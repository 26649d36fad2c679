import { fuelsBoughtBy } from '@pahiya/core/fuel';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import useFormat from '../../hooks/useFormat';
import { counted } from '../../libs/transfer/counted';

/** What the owner should know of a plan before saving it. */
export default function ImportNotices({ plan, vehicle }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const fuels = fuelsBoughtBy(vehicle.fuelType);
  const isForeign = ({ vehicleId, fuelType }) => vehicleId === vehicle.id && fuelType && !fuels.includes(fuelType);
  const foreignFuel = plan.expenses.find(isForeign)?.fuelType;
  const overtaken = plan.vehicles.find(({ highestKm, odometer }) => highestKm > odometer.toKm);
  const hasNew = plan.groups.length > 0;
  return (
    <>
      {Boolean(foreignFuel) && (
        <Banner message={t('import.otherFuel', { fuel: t(`fuelTypes.${foreignFuel}`), vehicle: vehicle.model })} />
      )}
      {overtaken && (
        <Banner
          message={t('import.higherReading', {
            highest: format.distance(overtaken.highestKm, 0),
            latest: format.distance(overtaken.odometer.toKm, 0),
          })}
        />
      )}
      {hasNew && plan.rows.some(({ countedKm }) => countedKm) && (
        <Banner tone="quiet" message={t('import.countedReadings')} />
      )}
      {plan.alreadyThere > 0 && (
        <Banner
          tone="good"
          title={!hasNew && t('import.nothingNew')}
          message={t('import.alreadyThere', counted(plan.alreadyThere))}
        />
      )}
      {!hasNew && !plan.alreadyThere && (
        <Banner title={t('import.nothing.title')} message={t('import.nothing.message')} />
      )}
    </>
  );
}
