import { isOwnedBy } from '@pahiya/core/records';
import { vehicleName } from '@pahiya/core/vehicles';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import GoneScreen from '../../components/GoneScreen';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import Plate from '../../components/garage/Plate';
import VehicleCover from '../../components/photos/VehicleCover';
import useVehicleMenu from '../../hooks/garage/useVehicleMenu';
import { useOthersNames } from '../../hooks/sharing/usePeople';
import { useUser } from '../../hooks/useAccount';
import { useRecord, useVehicles } from '../../hooks/useRecords';
import VehicleExpensesTab from '../expenses/VehicleExpensesTab';
import VehicleAlbumsTab from '../photos/VehicleAlbumsTab';
import VehicleBuildLogTab from '../photos/VehicleBuildLogTab';
import VehicleMaintenanceTab from '../service/VehicleMaintenanceTab';
import VehicleSpecsTab from './VehicleSpecsTab';

// Each tab takes `{ vehicle, header }` and is a List, so that the header scrolls away above a long one.
const TABS = {
  specs: VehicleSpecsTab,
  build: VehicleBuildLogTab,
  maintenance: VehicleMaintenanceTab,
  expenses: VehicleExpensesTab,
  albums: VehicleAlbumsTab,
};

export default function VehicleDetailScreen({ navigation, route }) {
  const { t } = useTranslation('garage');
  const vehicle = useRecord('vehicle', route.params.id);
  const vehicles = useVehicles();
  const hasPhoto = Boolean(useRecord('photo', vehicle?.coverPhotoId));
  const openMenu = useVehicleMenu(vehicle);
  const user = useUser();
  const audience = useOthersNames(route.params.id) ? 'sharing:badge' : 'vehicle.private';
  if (!vehicle) return <GoneScreen />;

  const tab = Object.hasOwn(TABS, route.params.tab) ? route.params.tab : 'specs';
  const Tab = TABS[tab];
  const header = (
    <>
      {hasPhoto && <VehicleCover vehicle={vehicle} size="display" style={styles.cover} />}
      <Row gap="md">
        {!hasPhoto && <VehicleCover vehicle={vehicle} style={styles.drawing} />}
        <Row between wrap grow>
          <Plate vehicle={vehicle} />
          <Row wrap>
            {Boolean(vehicle.soldOn) && (
              <Badge tone="due" label={t(vehicle.wasShared ? 'sharing:past.badge' : 'ownership:past.badge')} />
            )}
            {vehicles[0] === vehicle && <Badge label={t('vehicle.default')} />}
            <Badge
              tone={vehicle.isPublic ? 'link' : 'quiet'}
              label={t(vehicle.isPublic ? 'vehicle.public' : audience)}
            />
          </Row>
        </Row>
      </Row>
      <SegmentedTabs
        options={Object.keys(TABS).map((value) => ({ value, label: t(`vehicle.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
    </>
  );

  return (
    <Screen
      title={vehicleName(vehicle)}
      scrolls={false}
      actions={
        <>
          {isOwnedBy(vehicle, user.id) && (
            <IconButton
              icon={Pencil}
              label={t('editVehicle')}
              onPress={() => navigation.navigate('VehicleForm', { id: vehicle.id })}
            />
          )}
          <IconButton icon={EllipsisVertical} label={t('more')} onPress={openMenu} />
        </>
      }
    >
      <Tab vehicle={vehicle} header={header} />
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { width: '100%', aspectRatio: 2.1 }, drawing: { width: 104, height: 68 } });
