import { monthOf, shiftMonth } from '@pahiya/core/dates';
import { datedIn } from '@pahiya/core/expenses';
import { sumInr } from '@pahiya/core/money';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Figure from '../../components/Figure';
import Tappable from '../../components/Tappable';
import { useCountedExpenses } from '../../hooks/expenses/useSpending';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import CostLine from './CostLine';

/** The Garage's big figure: what every vehicle has cost this month. */
export default function MonthSpend() {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const format = useFormat();
  const month = monthOf(useToday());
  const lastMonth = shiftMonth(month, -1);
  const expenses = useCountedExpenses();
  const [spent, spentBefore] = useMemo(
    () => [month, lastMonth].map((one) => sumInr(datedIn(one, expenses))),
    [expenses, month, lastMonth],
  );
  const before = t('spentBefore', { amount: format.inr(spentBefore), month: format.monthName(lastMonth) });
  const fallback = spentBefore ? before : spent ? undefined : t('nothingYet');

  return (
    <View testID="month-spend">
      <Tappable onPress={() => navigation.navigate('Tabs', { screen: 'Expenses', params: {} })}>
        <Figure size="figure" label={t('spentIn', { month: format.monthName(month) })} value={format.inr(spent)} />
      </Tappable>
      <CostLine month={month} fallback={fallback} />
    </View>
  );
}
