import { distanceBehind } from '@pahiya/core/earnings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Bars from '../../components/charts/Bars';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { useFocusedTables } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import { formatRate } from '../../libs/expenses/formatRate';
import { space } from '../../theme';

const SHORTEST_KM = 10;

/**
 * What was kept in the day, week or month that lies `back` before the present one, over a chart of its neighbours.
 * `charted` are their takings, each with its own `back`.
 */
export default function KeptCard({ unit, back, charted, onPick }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const takings = charted.find((one) => one.back === back);
  const tables = useFocusedTables();
  const today = useToday();
  const { km, isEstimate } = useMemo(() => distanceBehind(takings, tables, today), [takings, tables, today]);
  const words = {
    day: { name: ({ from }) => format.day(from), label: format.weekdayOf },
    week: {
      name: ({ from, to }) => t('figures:cost.days', { from: format.dayAndMonth(from), to: format.date(to) }),
      label: format.dayAndMonth,
    },
    month: { name: ({ from }) => format.month(from), label: format.shortMonth },
  }[unit];
  const bars = charted.map((one) => ({
    key: one.back,
    value: one.keptInr,
    label: words.label(one.from),
    spoken: `${words.label(one.from)}, ${words.name(one)}: ${format.inr(one.keptInr)}`,
  }));

  function perKm() {
    if (!takings.earnedInr) return t('noFares');
    if (km < SHORTEST_KM) return t('perKmNeeds', { unit: format.distanceUnit });
    const rate = formatRate((takings.keptInr / km) * format.kmPerUnit);
    return t(isEstimate ? 'estimatedPerKm' : 'perKm', {
      rate,
      unit: format.distanceUnit,
      distance: format.distance(km, 0),
    });
  }

  return (
    <HeroCard>
      <Row gap="none" style={styles.steps}>
        <Text variant="strong" grow>
          {words.name(takings)}
        </Text>
        <IconButton icon={ChevronLeft} label={t('earlier')} onPress={() => onPick(back + 1)} />
        <IconButton icon={ChevronRight} label={t('later')} disabled={back === 0} onPress={() => onPick(back - 1)} />
      </Row>
      <Figure testID="kept" size="figure" label={t('kept')} value={format.inr(takings.keptInr)} note={perKm()} />
      <Bars bars={bars} picked={back} onPick={onPick} />
      <Row between wrap>
        <Figure testID="earned" label={t('earned')} value={format.inr(takings.earnedInr)} />
        <Figure testID="spent" label={t('spent')} value={format.inr(takings.spentInr)} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ steps: { marginTop: -space.md, marginRight: -space.sm, marginBottom: -space.md } });
