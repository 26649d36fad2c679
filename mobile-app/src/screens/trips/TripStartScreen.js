import { vehicleName } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import SubmitButton from '../../components/fields/SubmitButton';
import Plate from '../../components/garage/Plate';
import VehicleCover from '../../components/photos/VehicleCover';
import useLocationAccess from '../../hooks/trips/useLocationAccess';
import { useOpenTrips, useRecording } from '../../hooks/trips/useRecording';
import useTripControls from '../../hooks/trips/useTripControls';
import { useNewTripForm } from '../../hooks/trips/useTripForm';
import useFormat from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import AccessNotice from './AccessNotice';
import BatteryAdvice from './BatteryAdvice';
import CostFields from './CostFields';
import NewTripFrame from './NewTripFrame';

function TripStart({ vehicle, tourId, frame }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const navigation = useNavigation();
  const location = useLocationAccess();
  const controls = useTripControls();
  const elsewhere = useOpenTrips();

  const { form, price } = useNewTripForm({
    vehicle,
    async onSubmit(values) {
      if (await location.request()) await controls.start(vehicle, { ...values, tourId });
    },
  });

  return (
    <Screen
      {...frame}
      footer={
        <>
          {elsewhere.length ? (
            <Button
              icon={Square}
              label={t('start.elsewhere.action')}
              onPress={() => controls.endElsewhere(elsewhere)}
            />
          ) : (
            <SubmitButton form={form} icon={Navigation} label={t('start.action')} />
          )}
          <Button
            kind="link"
            icon={PencilLine}
            label={t('manual.open')}
            onPress={() => navigation.replace('ManualTrip', { vehicleId: vehicle.id, ...(tourId && { tourId }) })}
          />
        </>
      }
    >
      {elsewhere.length > 0 && (
        <Banner
          title={t('start.elsewhere.title')}
          message={t('start.elsewhere.message', { when: format.ago(elsewhere[0].startedAt) })}
        />
      )}
      <AccessNotice location={location} />
      {location.openBatterySettings && <BatteryAdvice onOpenSettings={location.openBatterySettings} />}
      <Card style={styles.vehicle}>
        <VehicleCover vehicle={vehicle} size="thumb" style={styles.cover} />
        <Stack gap="xs" grow>
          <Text variant="name">{vehicleName(vehicle)}</Text>
          <Plate vehicle={vehicle} />
          {Boolean(vehicle.mileageKmpl) && (
            <Text variant="small" color="quiet">
              {format.mileage(vehicle.mileageKmpl, vehicle.fuelType)}
            </Text>
          )}
        </Stack>
      </Card>
      <CostFields form={form} vehicle={vehicle} price={price} />
      {!location.isRefused && (
        <Banner
          tone="quiet"
          icon={Smartphone}
          message={t(location.needsOpenPage ? 'start.keepOpen' : 'start.pocket')}
        />
      )}
    </Screen>
  );
}

export default function TripStartScreen({ navigation }) {
  const { t } = useTranslation('trips');
  const recording = useRecording();
  const isUnderWay = Boolean(useRecord('trip', recording?.tripId));
  useEffect(() => {
    if (isUnderWay) navigation.replace('TripLive');
  }, [isUnderWay, navigation]);
  return isUnderWay || recording === undefined ? <Loading /> : <NewTripFrame as={TripStart} title={t('start.title')} />;
}

const styles = StyleSheet.create({
  vehicle: { flexDirection: 'row', alignItems: 'center' },
  cover: { width: '34%', height: 80 },
});
