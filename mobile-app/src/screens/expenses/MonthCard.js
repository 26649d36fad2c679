import { monthOf, shiftMonth } from '@pahiya/core/dates';
import { chartMonths, monthTotals, spentIn } from '@pahiya/core/expenses';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Bars from '../../components/charts/Bars';
import { choose, explain } from '../../components/dialogs';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Sum from '../../components/Sum';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { useCountedExpenses } from '../../hooks/expenses/useSpending';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import { space } from '../../theme';
import CostLine from './CostLine';

/** A month's total over a six-month chart, with the running totals for its year and for all time. */
export default function MonthCard({ vehicleId, month, onChange }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const expenses = useCountedExpenses(vehicleId);
  const totals = useMemo(() => monthTotals(expenses), [expenses]);
  const lastMonth = [monthOf(useToday()), totals[0]?.month ?? month, month].sort().at(-1);
  const spent = (period) => format.inr(spentIn(totals, period));
  const bars = chartMonths(month, lastMonth).map((one) => ({
    key: one,
    value: spentIn(totals, one),
    label: format.shortMonth(one),
    spoken: `${format.shortMonth(one)} ${one.slice(0, 4)}: ${spent(one)}`,
  }));
  const year = month.slice(0, 4);

  async function pickMonth() {
    const pick = (title, periods, nameOf) =>
      choose({ title, options: periods.map((value) => ({ value, label: nameOf(value), subtitle: spent(value) })) });
    const months = [...new Set([lastMonth, ...totals.map((total) => total.month)])];
    const years = [...new Set(months.map((one) => one.slice(0, 4)))];
    const within = months.length > 12 ? await pick(t('pickYear'), years, String) : '';
    if (within === undefined) return;
    const offered = months.filter((one) => one.startsWith(within));
    onChange((await pick(t('pickMonth'), offered, format.month)) ?? month);
  }

  /** A year's total, which opens as its months; or with no year, that of all time, which opens as its years. */
  function runningTotal(testID, label, ofYear = '') {
    function showSum() {
      const months = totals.map((total) => total.month).filter((one) => one.startsWith(ofYear));
      const parts = ofYear ? months : [...new Set(months.map((one) => one.slice(0, 4)))];
      const terms = parts.map((part) => ({ label: ofYear ? format.monthName(part) : part, value: spent(part) }));
      explain(label, <Sum terms={terms} result={{ label: t('figures:total'), value: spent(ofYear) }} />);
    }
    return (
      <Tappable testID={testID} style={styles.total} onPress={showSum}>
        <Figure label={label} value={spent(ofYear)} />
      </Tappable>
    );
  }

  return (
    <HeroCard>
      <Stack gap="none">
        <Row gap="none" style={styles.steps}>
          <Text variant="label" color="quiet" grow>
            {format.month(month)}
          </Text>
          <IconButton icon={ChevronLeft} label={t('earlierMonth')} onPress={() => onChange(shiftMonth(month, -1))} />
          <IconButton icon={CalendarDays} label={t('pickMonth')} onPress={pickMonth} />
          <IconButton
            icon={ChevronRight}
            label={t('laterMonth')}
            disabled={month === lastMonth}
            onPress={() => onChange(shiftMonth(month, 1))}
          />
        </Row>
        <Text testID="month-total" variant="figure">
          {spent(month)}
        </Text>
        <CostLine vehicleId={vehicleId} month={month} />
      </Stack>
      {totals.length > 0 && (
        <>
          <Bars bars={bars} picked={month} onPick={onChange} />
          <Row between wrap>
            {runningTotal('year-total', t('yearTotal', { year }), year)}
            {runningTotal('running-total', t('allTime'))}
          </Row>
        </>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  total: { minHeight: 44 },
  steps: { marginTop: -space.md, marginRight: -space.sm, marginBottom: -space.sm, zIndex: 1 },
});
