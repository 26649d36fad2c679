import { isDay, monthOf } from '@pahiya/core/dates';
import { categoryTotals, datedIn } from '@pahiya/core/expenses';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FloatingButton from '../../components/FloatingButton';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import useListedExpenses from '../../hooks/expenses/useListedExpenses';
import { useCountedExpenses, useExpenses } from '../../hooks/expenses/useSpending';
import useWithFreeCharges from '../../hooks/expenses/useWithFreeCharges';
import { useVehicles } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import CategoryCard from './CategoryCard';
import ChargeSplitCard from './ChargeSplitCard';
import ExpenseList from './ExpenseList';
import ExpenseSearch from './ExpenseSearch';
import MonthCard from './MonthCard';
import NoExpenses from './NoExpenses';

export default function ExpensesScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('expenses');
  const thisMonth = monthOf(useToday());
  const vehicles = useVehicles();
  const vehicleId = vehicles.find(({ id }) => id === params.vehicleId)?.id;
  const month = isDay(`${params.month}-01`) ? params.month : thisMonth;
  const [query, setQuery] = useState(null);
  const [picked, pickCategory] = useState(null);

  const expenses = useExpenses(vehicleId);
  const counted = useCountedExpenses(vehicleId);
  const totals = useMemo(() => categoryTotals(datedIn(month, counted)), [month, counted]);
  const category = totals.find((total) => total.category === picked)?.category;
  const entries = useWithFreeCharges(expenses, vehicleId);
  const { listed, isFound } = useListedExpenses(entries, { month, category, query });
  const isSearching = query !== null;

  if (!vehicles.length) return <NoVehiclesScreen title={t('tabs.Expenses')} />;

  const showMonth = (next) => navigation.setParams({ month: next === thisMonth ? undefined : next });
  const showVehicle = (id) => navigation.setParams({ vehicleId: id ?? undefined });
  const listTitle = category ? `categories.${category}` : month === thisMonth ? 'recent' : 'entries';
  const summary = (
    <>
      <MonthCard vehicleId={vehicleId} month={month} onChange={showMonth} />
      <CategoryCard totals={totals} value={category} onChange={pickCategory} />
      <ChargeSplitCard entries={entries} month={month} />
      {entries.length > 0 && (
        <SectionTitle title={t(listTitle)}>
          {category && <Button kind="link" label={t('showAll')} onPress={() => pickCategory(null)} />}
          <IconButton icon={Search} label={t('search')} onPress={() => setQuery('')} />
        </SectionTitle>
      )}
    </>
  );

  return (
    <Screen
      title={t('tabs.Expenses')}
      scrolls={false}
      actions={<VehiclePicker value={vehicleId} onChange={showVehicle} noneLabel={t('allVehicles')} />}
      floating={
        <FloatingButton label={t('addExpense')} onPress={() => navigation.navigate('ExpenseForm', { vehicleId })} />
      }
    >
      <ExpenseList
        expenses={listed}
        namedMonth={isSearching ? null : month}
        header={isSearching ? <ExpenseSearch query={query} onChange={setQuery} found={isFound && listed} /> : summary}
        empty={
          isFound ? (
            <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')} />
          ) : isSearching ? null : (
            <NoExpenses vehicleId={vehicleId} month={entries.length ? month : null} />
          )
        }
      />
    </Screen>
  );
}
