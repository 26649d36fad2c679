import { periodsUpTo, takingsIn } from '@pahiya/core/earnings';
import { fuelOf, totalsBy } from '@pahiya/core/expenses';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Bars from '../../components/charts/Bars';
import Figure from '../../components/Figure';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { useFocusedTables } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';

const MOST_NAMED = 2;

/** The Garage's big figure for someone who earns with `vehicles`: what is left of today's fares, over a week of bars. */
export default function KeptToday({ vehicles }) {
  const { t } = useTranslation('earnings');
  const navigation = useNavigation();
  const format = useFormat();
  const tables = useFocusedTables();
  const userId = useUser().id;
  const today = useToday();
  const week = useMemo(
    () => takingsIn(tables, { userId, today, vehicles }, periodsUpTo(today, { unit: 'day', count: 7 })),
    [tables, userId, today, vehicles],
  );
  const { keptInr, earnedInr, spentInr, spending } = week.at(-1);

  function caption() {
    if (!spentInr) return earnedInr ? t('today.nothingSpent', { earned: format.inr(earnedInr) }) : t('today.nothing');
    const kindOf = (entry) =>
      entry.category === 'fuel' ? fuelOf(entry, tables.vehicle.get(entry.vehicleId)) : entry.category;
    const named = totalsBy(spending, kindOf).map(
      ([kind, inr]) => `${t([`costs.${kind}`, 'costs.other'])} ${format.inr(inr)}`,
    );
    const costs =
      named.length > MOST_NAMED
        ? t('today.manyCosts', { amount: format.inr(spentInr) })
        : named.reverse().join(` ${t('today.and')} `);
    return t('today.less', { earned: format.inr(earnedInr), costs });
  }

  return (
    <Tappable testID="kept-today" accessibilityHint={t('title')} onPress={() => navigation.navigate('Earnings')}>
      <Stack gap="sm">
        <Figure
          size="figure"
          label={t(keptInr < 0 ? 'today.short' : 'today.kept')}
          value={format.inr(keptInr)}
          note={caption()}
        />
        <View aria-hidden>
          <Bars
            height={48}
            picked={today}
            bars={week.map((day) => ({ key: day.from, value: day.keptInr, label: format.weekdayOf(day.from) }))}
          />
        </View>
      </Stack>
    </Tappable>
  );
}
