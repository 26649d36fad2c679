import { useTranslation } from 'react-i18next';
import GoneScreen from '../../components/GoneScreen';
import Screen from '../../components/Screen';
import NoVehicles from '../../components/garage/NoVehicles';
import IfEditable from '../../components/sharing/IfEditable';
import { useAllVehicles, useRecord } from '../../hooks/useRecords';
import BuildEntryForm from './BuildEntryForm';

/** Edits the entry `id`, or starts one for `vehicleId`, perhaps from the catalogue's `modId`, named `part`. */
export default function BuildEntryFormScreen({ route }) {
  const { t } = useTranslation('photos');
  const { id, vehicleId, modId, part } = route.params ?? {};
  const entry = useRecord('buildEntry', id);
  const vehicles = useAllVehicles();
  const vehicle = vehicles.find((one) => one.id === vehicleId) ?? vehicles.find(({ soldOn }) => !soldOn);

  if (id && !entry) return <GoneScreen />;
  if (vehicle)
    return (
      <IfEditable type="buildEntry" id={id}>
        <BuildEntryForm entry={entry} start={{ vehicleId: vehicle.id, modId, part }} />
      </IfEditable>
    );
  return (
    <Screen title={t('build.add')}>
      <NoVehicles />
    </Screen>
  );
}
