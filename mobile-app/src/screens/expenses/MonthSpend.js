import { addMonths, monthOf } from '@pahiya/core/dates';
import { datedIn, datedWithin } from '@pahiya/core/expenses';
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
  const today = useToday();
  const month = monthOf(today);
  const monthAgo = addMonths(today, -1);
  const expenses = useCountedExpenses();
  const from = `${monthOf(monthAgo)}-01`;
  const recent = useMemo(() => expenses.filter(({ date }) => date >= from), [expenses, from]);
  const spent = sumInr(datedIn(month, recent));
  const spentBefore = sumInr(datedWithin({ from, to: monthAgo }, recent));
  const difference = Math.round(spent - spentBefore);
  const comparison = t(`compared.${difference ? (difference > 0 ? 'more' : 'less') : 'same'}`, {
    amount: format.inr(Math.abs(difference)),
    month: format.monthName(monthAgo),
  });
  const fallback = spentBefore ? comparison : expenses.length ? undefined : t('nothingYet');

  return (
    <View testID="month-spend">
      <Tappable onPress={() => navigation.navigate('Tabs', { screen: 'Expenses', params: {} })}>
        <Figure size="figure" label={t('spentIn', { month: format.monthName(month) })} value={format.inr(spent)} />
      </Tappable>
      <CostLine month={month} fallback={fallback} />
    </View>
  );
}
