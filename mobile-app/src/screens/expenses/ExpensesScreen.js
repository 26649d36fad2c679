import { isDay, monthOf } from '@pahiya/core/dates';
import { categoryTotals, datedIn } from '@pahiya/core/expenses';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import SameFillCard from '../../components/sharing/SameFillCard';
import WhoPaidCards from '../../components/sharing/WhoPaidCards';
import useListedExpenses from '../../hooks/expenses/useListedExpenses';
import { useCountedExpenses, useExpenses } from '../../hooks/expenses/useSpending';
import useWithFreeCharges from '../../hooks/expenses/useWithFreeCharges';
import { useAllVehicles, useFocusedTables } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import CategoryCard from './CategoryCard';
import ChargeSplitCard from './ChargeSplitCard';
import ExpenseList from './ExpenseList';
import ExpenseSearch from './ExpenseSearch';
import MoneyLinks from './MoneyLinks';
import MonthCard from './MonthCard';
import NoExpenses from './NoExpenses';

export default function ExpensesScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('expenses');
  const thisMonth = monthOf(useToday());
  const vehicles = useAllVehicles();
  const vehicleId = vehicles.find(({ id }) => id === params.vehicleId)?.id;
  const month = isDay(`${params.month}-01`) ? params.month : thisMonth;
  const [query, setQuery] = useState(null);
  const [picked, pickCategory] = useState(null);

  const expenses = useExpenses(vehicleId);
  const counted = useCountedExpenses(vehicleId);
  const vehiclesById = useFocusedTables().vehicle;
  const totals = useMemo(() => categoryTotals(datedIn(month, counted), vehiclesById), [month, counted, vehiclesById]);
  const { category, fuelMix } = totals.find((total) => total.category === picked) ?? {};
  const entries = useWithFreeCharges(expenses, vehicleId);
  const { listed, isFound } = useListedExpenses(entries, { month, category, query });
  const isSearching = query !== null;

  if (!vehicles.length) return <NoVehiclesScreen title={t('tabs.Expenses')} />;

  const mayAdd = !isSearching && vehicles.some(({ id, soldOn }) => !soldOn && (!vehicleId || id === vehicleId));
  const showMonth = (next) => navigation.setParams({ month: next === thisMonth ? undefined : next });
  const showVehicle = (id) => navigation.setParams({ vehicleId: id ?? undefined });
  const listTitle = category ? `categories.${category}` : month === thisMonth ? 'recent' : 'entries';
  const summary = (
    <>
      <MonthCard vehicleId={vehicleId} month={month} onChange={showMonth} />
      <SameFillCard />
      <WhoPaidCards vehicleId={vehicleId} month={month} />
      <MoneyLinks vehicleId={vehicleId} />
      <CategoryCard totals={totals} value={category} onChange={pickCategory} />
      <ChargeSplitCard entries={entries} month={month} />
      {entries.length > 0 && (
        <SectionTitle title={t(listTitle, { context: fuelMix })}>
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
      actions={
        <VehiclePicker vehicles={vehicles} value={vehicleId} onChange={showVehicle} noneLabel={t('allVehicles')} />
      }
      footer={
        mayAdd && (
          <Button
            icon={Plus}
            label={t('addExpense')}
            onPress={() => navigation.navigate('ExpenseForm', { vehicleId })}
          />
        )
      }
    >
      <ExpenseList
        expenses={listed}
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
