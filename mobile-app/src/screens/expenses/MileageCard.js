import { fuelOf } from '@pahiya/core/expenses';
import { roundTo } from '@pahiya/core/money';
import { isOwnedBy } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { explain } from '../../components/dialogs';
import Explained from '../../components/Explained';
import Figure from '../../components/Figure';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useMileage } from '../../hooks/expenses/useSpending';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { useSave } from '../../hooks/useSave';
import MileageSum from './MileageSum';
import MileageTrend from './MileageTrend';
import RunningCost from './RunningCost';

export default function MileageCard({ vehicle }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const format = useFormat();
  const save = useSave();
  const isOwn = isOwnedBy(vehicle, useUser().id);
  const result = useMileage(vehicle);
  const { kind, fuel, kmPerUnit, km, fullTanks, trend, leftOut, needs, hasOtherFuel } = result;
  const context = fuel;
  const mileageKmpl = kind === 'none' ? null : roundTo(kmPerUnit, 1);
  const mileage = format.mileage(mileageKmpl, fuel);
  const suitsTrips = !vehicle.soldOn && mileageKmpl !== null && fuel === fuelOf({}, vehicle);
  const adopt = () =>
    save([{ type: 'vehicle', id: vehicle.id, set: { mileageKmpl } }], { message: t('mileage.adopted', { mileage }) });

  const notes = [
    kind === 'estimate' && t('mileage.estimated', { distance: format.distance(km, 0) }),
    needs && t(`mileage.needs.${needs}`, { context }),
    kind === 'none' && needs === 'firstTank' && t('mileage.orEstimate', { context }),
    leftOut.length > 0 &&
      t('mileage.leftOut', {
        count: leftOut.length,
        date: format.date(leftOut.at(-1).date),
        mileage: format.mileage(leftOut.at(-1).kmPerUnit, fuel),
      }),
    hasOtherFuel && t('mileage.otherFuel', { fuel: t(`fuelTypes.${fuel}`) }),
    suitsTrips && mileageKmpl === vehicle.mileageKmpl && t('mileage.inUse'),
  ].filter(Boolean);

  const figure = (
    <Figure
      size="title"
      label={t('mileage.title')}
      value={mileageKmpl ? format.distanceValue(mileageKmpl, 1) : mileage}
      unit={mileageKmpl && format.mileageUnit(fuel)}
    />
  );

  return (
    <Card testID="mileage-card">
      <Row between wrap>
        {kind === 'none' ? (
          figure
        ) : (
          <Explained onPress={() => explain(t('mileage.title'), <MileageSum mileage={result} />)}>{figure}</Explained>
        )}
        {kind === 'measured' && <Badge label={t('mileage.from', { context, number: format.number(fullTanks) })} />}
        {kind === 'estimate' && <Badge tone="due" label={t('estimate.badge')} />}
      </Row>
      {trend.length > 1 && <MileageTrend trend={trend} fuel={fuel} />}
      {notes.length > 0 && <Text color="quiet">{notes.join(' ')}</Text>}
      {isOwn && suitsTrips && mileageKmpl !== vehicle.mileageKmpl && (
        <Button small kind="outline" label={t('mileage.adopt', { mileage })} onPress={adopt} />
      )}
      {kind === 'none' && !vehicle.soldOn && (
        <Button
          small
          kind="outline"
          label={t('addFuel', { context })}
          onPress={() => navigation.navigate('FuelForm', { vehicleId: vehicle.id })}
        />
      )}
      <RunningCost vehicle={vehicle} />
    </Card>
  );
}
