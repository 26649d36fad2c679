import { monthOf, newestFirst } from '@pahiya/core/dates';
import { categoryTotals, datedIn } from '@pahiya/core/expenses';
import { sumInr } from '@pahiya/core/money';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Explained from '../../components/Explained';
import Figure from '../../components/Figure';
import Row from '../../components/Row';
import { useCountedExpenses, useExpenses, useMileage } from '../../hooks/expenses/useSpending';
import useWithFreeCharges from '../../hooks/expenses/useWithFreeCharges';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import CategoryCard from './CategoryCard';
import ChargeSplitCard from './ChargeSplitCard';
import ExpenseList from './ExpenseList';

/** All that one vehicle has cost. A full tank's row says what that tank gave, or that it was left out. */
export default function VehicleExpensesTab({ vehicle, header }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const format = useFormat();
  const month = monthOf(useToday());
  const expenses = useExpenses(vehicle.id);
  const counted = useCountedExpenses(vehicle.id);
  const { trend, leftOut, topUps, fuel } = useMileage(vehicle);
  const [picked, pickCategory] = useState(null);

  const totals = useMemo(() => categoryTotals(counted, new Map([[vehicle.id, vehicle]])), [counted, vehicle]);
  const category = totals.find((total) => total.category === picked)?.category;
  const tanks = useMemo(() => new Map(trend.map(({ id, kmPerUnit }) => [id, kmPerUnit])), [trend]);
  const entries = useWithFreeCharges(expenses, vehicle.id);
  const listed = useMemo(
    () => entries.filter((expense) => !category || expense.category === category).sort(newestFirst),
    [entries, category],
  );
  const open = (screen) => () => navigation.navigate(screen, { vehicleId: vehicle.id });

  function noteOf({ id }) {
    if (tanks.has(id)) return format.mileage(tanks.get(id), fuel);
    if (topUps.includes(id)) return t('mileage.topUp');
    return leftOut.some((tank) => tank.id === id) && t('mileage.notCounted');
  }

  return (
    <ExpenseList
      expenses={listed}
      noteOf={noteOf}
      empty={<EmptyState icon={Wallet} title={t('empty.title')} message={t('empty.message')} />}
      header={
        <>
          {header}
          <Card>
            <Row between wrap>
              <Figure label={format.monthName(month)} value={format.inr(sumInr(datedIn(month, counted)))} />
              <Explained accessibilityHint={t('ownership:cost.title')} onPress={open('CostToOwn')}>
                <Figure label={t('allTime')} value={format.inr(sumInr(totals))} />
              </Explained>
            </Row>
            {!vehicle.soldOn && (
              <Row align="stretch">
                <Button small grow label={t('addFuel', { context: vehicle.fuelType })} onPress={open('FuelForm')} />
                <Button small grow kind="outline" label={t('addExpense')} onPress={open('ExpenseForm')} />
              </Row>
            )}
          </Card>
          <CategoryCard totals={totals} value={category} onChange={pickCategory} />
          <ChargeSplitCard entries={entries} month={month} />
        </>
      }
    />
  );
}
