import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { monthTotals } from '@pahiya/core/expenses';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { confirm } from '../../components/dialogs';
import { counted } from './counted';
import ImportTotals from './ImportTotals';

export default function ImportDone({ importing: { saved, logbook, choose, nextVehicle, undo }, vehicle }) {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const entries = { ...counted(saved.groups.length), vehicle: vehicle.model };

  function seeExpenses() {
    const [{ month } = {}] = monthTotals(saved.expenses);
    navigation.popTo('Tabs', { screen: 'Expenses', params: { vehicleId: vehicle.id, month } });
  }

  async function askToUndo() {
    const question = {
      title: t('import.undo.title'),
      message: t('import.undo.message', entries),
      action: t('import.undo.action'),
    };
    if (await confirm({ ...question, danger: true })) await undo().catch(() => toast.error(t('errors.storage')));
  }

  return (
    <>
      <Banner tone="good" title={t('import.done', entries)} />
      <ImportTotals plan={saved} vehicle={vehicle} label={t('import.added')} />
      <Button label={t('import.seeExpenses')} onPress={seeExpenses} />
      {logbook.asked.some(({ id }) => id === 'vehicle') && (
        <Button kind="outline" label={t('import.nextVehicle')} onPress={nextVehicle} />
      )}
      <Button kind="outline" label={t('import.another')} onPress={() => void choose()} />
      <Button kind="link" label={t('import.undo.action')} onPress={askToUndo} />
    </>
  );
}
