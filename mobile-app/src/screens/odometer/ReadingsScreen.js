import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Gauge from 'lucide-react-native/icons/gauge';
import { withoutSlips } from '@pahiya/core/odometer';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CardSlice from '../../components/CardSlice';
import EmptyState from '../../components/EmptyState';
import GoneScreen from '../../components/GoneScreen';
import List from '../../components/List';
import Screen from '../../components/Screen';
import { useOdometer, useRecord } from '../../hooks/useRecords';
import OdometerCard from './OdometerCard';
import ReadingRow from './ReadingRow';

function Readings({ navigation, vehicle }) {
  const { t } = useTranslation('odometer');
  const { readings } = useOdometer(vehicle.id);
  const newestFirst = useMemo(() => [...readings].reverse(), [readings]);
  const sound = useMemo(() => new Set(withoutSlips(readings)), [readings]);
  const open = (screen) => () => navigation.navigate(screen, { vehicleId: vehicle.id });

  return (
    <Screen
      title={t('history.title')}
      scrolls={false}
      footer={<Button label={t('update.title')} onPress={open('OdometerForm')} />}
    >
      <List
        joined
        data={newestFirst}
        header={
          <>
            <OdometerCard vehicle={vehicle} />
            {readings.length > 0 && (
              <Button small kind="outline" icon={ArrowLeftRight} label={t('meter.open')} onPress={open('MeterForm')} />
            )}
          </>
        }
        empty={<EmptyState icon={Gauge} title={t('history.empty')} message={t('history.emptyHint')} />}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === readings.length - 1}>
            <ReadingRow reading={item} isSlip={!sound.has(item)} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

export default function ReadingsScreen({ navigation, route }) {
  const vehicle = useRecord('vehicle', route.params.vehicleId);
  return vehicle ? <Readings navigation={navigation} vehicle={vehicle} /> : <GoneScreen />;
}
