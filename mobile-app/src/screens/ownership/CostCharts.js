import { sumInr } from '@pahiya/core/money';
import { vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Donut from '../../components/charts/Donut';
import TrendChart from '../../components/charts/TrendChart';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import useCategoryColor from '../../hooks/expenses/useCategoryColor';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';
import { useColors } from '../../theme';

function ChartCard({ title, children }) {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="name">
        {title}
      </Text>
      {children}
    </Card>
  );
}

export function WhereItWent({ categories }) {
  const { t } = useTranslation('ownership');
  const format = useFormat();
  const colorOf = useCategoryColor();
  const totalInr = sumInr(categories);
  const slices = categories.map(({ category, amountInr, fuelMix }) => ({
    key: category,
    name: t(category === 'lostValue' ? 'cost.parts.lostValue' : `expenses:categories.${category}`, {
      context: fuelMix,
    }),
    amountInr,
    share: amountInr / totalInr,
    color: colorOf(category),
  }));
  const percent = (share) => (share < 0.005 ? '<1%' : `${Math.round(share * 100)}%`);
  if (!slices.length) return null;
  return (
    <ChartCard title={t('cost.where')}>
      <Donut slices={slices}>
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {percent(slices[0].share)}
        </Text>
        <Text variant="small" color="quiet" maxFontSizeMultiplier={1.2}>
          {slices[0].name}
        </Text>
      </Donut>
      <Stack gap="sm">
        {slices.map(({ key, name, amountInr, share, color }) => (
          <Row key={key} testID={`went-${key}`}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text grow>{name}</Text>
            <Text variant="strong">{format.inr(Math.round(amountInr))}</Text>
            <Text variant="small" color="quiet" align="right" style={styles.share}>
              {percent(share)}
            </Text>
          </Row>
        ))}
      </Stack>
    </ChartCard>
  );
}

/** Cost, distance and mileage by month or by year. One with fewer than two figures is no trend, and is left out. */
export function Trends({ cost: { trend, fuel } }) {
  const { t } = useTranslation('ownership');
  const format = useFormat();
  const { series } = useColors();
  const isByYear = trend[0].period.length === 4;
  const by = { context: isByYear ? 'year' : 'month' };
  const charts = [
    {
      field: 'amountInr',
      title: t('cost.trends.cost', by),
      color: series[0],
      show: (inr) => format.inr(Math.round(inr)),
    },
    {
      field: 'km',
      title: t('cost.trends.distance', { ...by, unit: format.distanceUnit }),
      color: series[2],
      scale: format.kmPerUnit,
      show: (value) => format.number(value),
    },
    {
      field: 'kmPerUnit',
      title: t('cost.trends.mileage', { unit: format.mileageUnit(fuel) }),
      color: series[1],
      scale: format.kmPerUnit,
      show: (value) => format.number(value, 1),
      isLine: true,
    },
  ];
  return charts
    .filter(({ field }) => trend.filter((one) => one[field] > 0).length > 1)
    .map(({ field, title, scale = 1, ...chart }) => (
      <ChartCard key={field} title={title}>
        <TrendChart
          {...chart}
          points={trend.map((one) => ({
            label: isByYear ? one.period : format.shortMonth(one.period),
            value: one[field] / scale,
          }))}
        />
      </ChartCard>
    ));
}

/** `costs` are `{ vehicle, cost }`. Each is a bar as long as its month's cost, in the colours of its categories. */
export function SideBySide({ costs, onPick }) {
  const { t } = useTranslation('ownership');
  const format = useFormat();
  const colorOf = useCategoryColor();
  const dearestFirst = costs.filter(({ cost }) => cost?.perMonth > 0).sort((a, b) => b.cost.perMonth - a.cost.perMonth);
  if (dearestFirst.length < 2) return null;
  return (
    <ChartCard title={t('cost.sideBySide')}>
      {dearestFirst.map(({ vehicle, cost: { perMonth, perKm, categories } }) => (
        <Tappable key={vehicle.id} style={styles.vehicle} onPress={() => onPick(vehicle.id)}>
          <Text variant="strong">{vehicleName(vehicle)}</Text>
          <View style={[styles.bar, { width: `${(100 * perMonth) / dearestFirst[0].cost.perMonth}%` }]}>
            {categories.map(({ category, amountInr }) => (
              <View key={category} style={{ flexGrow: amountInr, backgroundColor: colorOf(category) }} />
            ))}
          </View>
          <Text variant="small" color="quiet">
            {t('cost.aMonth', { amount: format.inr(Math.round(perMonth)) })}
            {perKm !== null &&
              ` · ${t('cost.aKm', { rate: formatRate(perKm * format.kmPerUnit), unit: format.distanceUnit })}`}
          </Text>
        </Tappable>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
  share: { minWidth: 34 },
  vehicle: { gap: 2 },
  bar: { height: 14, minWidth: 6, flexDirection: 'row', borderRadius: 4, overflow: 'hidden' },
});
