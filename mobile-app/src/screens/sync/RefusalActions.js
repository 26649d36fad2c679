import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Row from '../../components/Row';
import useChangeActions from '../../hooks/sync/useChangeActions';
import { useTables } from '../../hooks/useRecords';

const EDITORS = {
  vehicle: 'VehicleForm',
  trip: 'TripDetail',
  expense: 'ExpenseForm',
  maintenanceEvent: 'MaintenanceForm',
  reminder: 'ReminderForm',
  buildEntry: 'BuildEntryForm',
  earning: 'EarningForm',
  fixedPayment: 'ExpenseForm',
  repeatingCost: 'RepeatingCostForm',
};

/** Fix, retry or discard a refused change. The fix on offer depends on why it was refused. */
export default function RefusalActions({ change }) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const tables = useTables();
  const { retry, askToDiscard, move } = useChangeActions(change);
  const { code, limit } = change.error;
  const editable = code === 'invalid' && change.ops.find(({ type, id }) => EDITORS[type] && tables[type]?.has(id));

  return (
    <>
      {code === 'premiumRequired' && (
        <Button small label={t('seePremium')} onPress={() => navigation.navigate('Premium', { limit })} />
      )}
      {editable && (
        <Button
          small
          label={t('fix')}
          onPress={() => navigation.navigate(EDITORS[editable.type], { id: editable.id })}
        />
      )}
      {code === 'notShared' && move && <Button small kind="outline" label={t('move')} onPress={move} />}
      <Row>
        <Button small grow kind="outline" label={t('tryAgain')} onPress={retry} />
        <Button small grow kind="danger" label={t('discard.action')} onPress={askToDiscard} />
      </Row>
    </>
  );
}
