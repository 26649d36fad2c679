import { vehicleName } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { choose, confirm } from '../../components/dialogs';
import Row from '../../components/Row';
import { useTables, useVehicles } from '../../hooks/useRecords';
import { useSyncActions } from '../../hooks/useSyncStatus';

const EDITORS = {
  vehicle: 'VehicleForm',
  trip: 'TripDetail',
  expense: 'ExpenseForm',
  maintenanceEvent: 'MaintenanceForm',
  reminder: 'ReminderForm',
  buildEntry: 'BuildEntryForm',
};

/** Fix, retry or discard a refused change. The fix on offer depends on why it was refused. */
export default function RefusalActions({ change }) {
  const { t } = useTranslation('garage');
  const navigation = useNavigation();
  const { retry, discard, lostWith, moveToVehicle } = useSyncActions();
  const [tables, vehicles] = [useTables(), useVehicles()];
  const { code, limit, parent } = change.error;
  const editable = code === 'invalid' && change.ops.find(({ type, id }) => EDITORS[type] && tables[type]?.has(id));

  async function move() {
    const options = vehicles.map((vehicle) => ({ value: vehicle.id, label: vehicleName(vehicle) }));
    const vehicleId = await choose({ title: t('pickVehicle'), options });
    if (vehicleId) await moveToVehicle(parent.id, vehicleId);
  }

  async function askToDiscard() {
    const count = lostWith(change.id);
    const message = count ? t('sync.discard.withOthers', { count }) : t('sync.discard.alone');
    if (await confirm({ title: t('sync.discard.title'), message, action: t('sync.discard.action'), danger: true })) {
      await discard(change.id);
    }
  }

  return (
    <>
      {code === 'premiumRequired' && (
        <Button small label={t('sync.seePremium')} onPress={() => navigation.navigate('Premium', { limit })} />
      )}
      {parent?.type === 'vehicle' && vehicles.length > 0 && <Button small label={t('sync.move')} onPress={move} />}
      {editable && (
        <Button
          small
          label={t('sync.fix')}
          onPress={() => navigation.navigate(EDITORS[editable.type], { id: editable.id })}
        />
      )}
      <Row>
        <Button small grow kind="outline" label={t('tryAgain')} onPress={() => retry(({ id }) => id === change.id)} />
        <Button small grow kind="danger" label={t('sync.discard.action')} onPress={askToDiscard} />
      </Row>
    </>
  );
}
