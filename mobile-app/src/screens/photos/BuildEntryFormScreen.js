import { useTranslation } from 'react-i18next';
import GoneScreen from '../../components/GoneScreen';
import Screen from '../../components/Screen';
import NoVehicles from '../../components/garage/NoVehicles';
import { useRecord, useVehicles } from '../../hooks/useRecords';
import BuildEntryForm from './BuildEntryForm';

/** Edits the entry `id`, or starts one for `vehicleId`, perhaps from the catalogue's `modId`, named `part`. */
export default function BuildEntryFormScreen({ route }) {
  const { t } = useTranslation('photos');
  const { id, vehicleId, modId, part } = route.params ?? {};
  const entry = useRecord('buildEntry', id);
  const vehicles = useVehicles();
  const vehicle = vehicles.find((one) => one.id === vehicleId) ?? vehicles[0];

  if (id && !entry) return <GoneScreen />;
  if (vehicle) return <BuildEntryForm entry={entry} start={{ vehicleId: vehicle.id, modId, part }} />;
  return (
    <Screen title={t('build.add')}>
      <NoVehicles />
    </Screen>
  );
}
