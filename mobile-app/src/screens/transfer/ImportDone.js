import { categoryTotals, monthTotals } from '@pahiya/core/expenses';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { confirm } from '../../components/dialogs';
import { CATEGORY_ICONS } from '../../components/expenses/categoryIcons';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';
import { toast } from '../../components/toast';
import useFormat from '../../hooks/useFormat';
import { reportFailure } from '../../i18n/messages';
import { counted } from '../../libs/transfer/counted';
import ImportTotals from './ImportTotals';

export default function ImportDone({ importing }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const navigation = useNavigation();
  const { source, saved, logbook, context } = importing;
  const vehicleIds = saved.vehicles.map(({ vehicleId }) => vehicleId);
  const names = vehicleIds.map((id) => context.tables.vehicle.get(id)?.model).join(', ');
  const entries = { ...counted(saved.groups.length), vehicle: names };
  const categories = useMemo(() => categoryTotals(saved.expenses, context.tables.vehicle), [saved, context]);
  const wasAsked = (wanted) => logbook.asked.some(({ id }) => id === wanted);

  function seeExpenses() {
    const [{ month } = {}] = monthTotals(saved.expenses);
    const vehicleId = vehicleIds.length === 1 ? vehicleIds[0] : undefined;
    navigation.popTo('Tabs', { screen: 'Expenses', params: { vehicleId, month } });
  }

  async function askToUndo() {
    const question = {
      title: t('import.undo.title'),
      message: t('import.undo.message', entries),
      action: t('import.undo.action'),
    };
    if (await confirm({ ...question, danger: true }))
      await importing.undo().catch((error) => toast.error(reportFailure(t, error, 'import')));
  }

  return (
    <>
      <Banner tone="good" title={t('import.done', entries)} />
      <ImportTotals rows={saved.rows} plan={saved} tables={context.tables} wording="added" />
      <RowCard>
        {categories.map(({ category, amountInr, fuelMix }) => (
          <ListRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            title={t(`expenses:categories.${category}`, { context: fuelMix })}
            trailing={<Text variant="name">{format.inr(amountInr)}</Text>}
          />
        ))}
      </RowCard>
      <Button label={t('import.seeExpenses')} onPress={seeExpenses} />
      {wasAsked('vehicle') && <Button kind="outline" label={t('import.nextVehicle')} onPress={importing.nextVehicle} />}
      {wasAsked('sheet') && <Button kind="outline" label={t('import.nextSheet')} onPress={importing.nextSheet} />}
      {source.messages ? (
        <Button kind="outline" label={t('import.more')} onPress={importing.startAgain} />
      ) : (
        <Button kind="outline" label={t('import.another')} onPress={() => void importing.chooseFile()} />
      )}
      <Button kind="link" label={t('import.undo.action')} onPress={askToUndo} />
    </>
  );
}
