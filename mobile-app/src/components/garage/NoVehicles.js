import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useAddVehicle from '../../hooks/useAddVehicle';
import { useRecords } from '../../hooks/useRecords';
import { useIsFirstPull } from '../../hooks/useSyncStatus';
import Button from '../Button';
import EmptyState from '../EmptyState';
import FirstPull from '../sync/FirstPull';
import VehicleArt from './VehicleArt';

/** The empty state of every screen that needs a vehicle. */
export default function NoVehicles() {
  const { t } = useTranslation('garage');
  const navigation = useNavigation();
  const addVehicle = useAddVehicle();
  const hasPastVehicles = useRecords('vehicle').length > 0;
  if (useIsFirstPull()) return <FirstPull />;
  return (
    <EmptyState
      art={<VehicleArt type="autoRickshaw" style={styles.art} />}
      title={t(hasPastVehicles ? 'empty.nextTitle' : 'empty.title')}
      message={t('empty.message')}
    >
      <Button icon={Plus} label={t('addVehicle')} onPress={addVehicle} />
      <Button kind="link" label={t('sharing:join.withCode')} onPress={() => navigation.navigate('Join')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ art: { width: 240, height: 150 } });
