import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FirstPull from '../../components/sync/FirstPull';
import useFormat from '../../hooks/useFormat';
import { useIsFirstPull } from '../../hooks/useSyncStatus';

/** For a `month` with no spending or, without one, for an owner who has logged none yet. */
export default function NoExpenses({ vehicleId, month }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const format = useFormat();
  if (useIsFirstPull()) return <FirstPull />;
  if (month) {
    const title = t('empty.month', { month: format.monthName(month) });
    return <EmptyState icon={Wallet} title={title} message={t('empty.monthMessage')} />;
  }
  const open = (screen) => () => navigation.navigate(screen, { vehicleId });
  return (
    <EmptyState icon={Wallet} title={t('empty.title')} message={t('empty.message')}>
      <Button kind="outline" icon={Fuel} label={t('addFuel')} onPress={open('FuelForm')} />
      <Button kind="link" label={t('empty.import')} onPress={open('Import')} />
    </EmptyState>
  );
}
