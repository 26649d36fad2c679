import { countDays, daysBetween, localDay, newestFirst } from '@pahiya/core/dates';
import { PERIOD_UNITS, periodsUpTo, takingsIn, takingsWithin } from '@pahiya/core/earnings';
import { categoryTotals, totalsBy } from '@pahiya/core/expenses';
import { earnsWith } from '@pahiya/core/ownership';
import { recordsLinkedTo, recordsOf } from '@pahiya/core/records';
import { inGarageOrder } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CardSlice from '../../components/CardSlice';
import VehiclePicker from '../../components/garage/VehiclePicker';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import SegmentedTabs from '../../components/SegmentedTabs';
import Stack from '../../components/Stack';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { useFocusedTables } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import { paidByName } from '../../libs/earnings/paidBy';
import KeptCard from './KeptCard';

const BARS = 6;

/** Where the fares came from, beside where they went. */
function Breakdown({ takings: { earnings, spending } }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  const vehicles = useFocusedTables().vehicle;
  const columns = {
    earned: totalsBy(earnings, ({ paidBy }) => paidBy).map(([paidBy, inr]) => [
      paidByName(t, paidBy) || t('fares'),
      inr,
    ]),
    spent: categoryTotals(spending, vehicles).map(({ category, amountInr, fuelMix }) => [
      t(`expenses:categories.${category}`, { context: fuelMix }),
      amountInr,
    ]),
  };
  if (!earnings.length && !spending.length) return null;
  return (
    <Card>
      <Row gap="xl" align="flex-start">
        {Object.entries(columns)
          .filter(([, lines]) => lines.length)
          .map(([side, lines]) => (
            <Stack key={side} gap="xs" grow>
              <Text variant="label" color="quiet">
                {t(side === 'earned' ? 'cameFrom' : 'wentOn')}
              </Text>
              {lines.map(([name, inr]) => (
                <Row key={name} between wrap gap="none">
                  <Text>{name}</Text>
                  <Text variant="strong">{format.inr(inr)}</Text>
                </Row>
              ))}
            </Stack>
          ))}
      </Row>
    </Card>
  );
}

function FareRow({ earning }) {
  const { t } = useTranslation('earnings');
  const navigation = useNavigation();
  const format = useFormat();
  const { id, date, createdAt, paidBy, note, amountInr } = earning;
  // The time at which a fare was typed says nothing of a fare from another day.
  const time = localDay(createdAt) === date && format.time(createdAt);
  return (
    <ListRow
      testID="fare-row"
      icon={IndianRupee}
      tone="good"
      title={paidByName(t, paidBy) || t('fare')}
      subtitle={[time, note].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('EarningForm', { id })}
      trailing={
        <Row gap="xs">
          <SyncMark id={id} />
          <Text variant="name">{format.inr(amountInr)}</Text>
        </Row>
      }
    />
  );
}

function DayRow({ takings: { from, earnedInr, spentInr, keptInr }, onPress }) {
  const { t } = useTranslation('earnings');
  const format = useFormat();
  return (
    <ListRow
      title={format.weekdayDate(from)}
      subtitle={t('dayLine', { earned: format.inr(earnedInr), spent: format.inr(spentInr) })}
      onPress={onPress}
      trailing={
        <Text variant="name" color={keptInr < 0 ? 'bad' : 'text'}>
          {format.inr(keptInr)}
        </Text>
      }
    />
  );
}

/** Those days of a week or a month on which anything was earned or spent, the latest first. */
const activeDaysOf = (takings) =>
  periodsUpTo(takings.to, { unit: 'day', count: countDays(takings) })
    .map((day) => ({ ...takingsWithin(day, takings), id: day.from }))
    .filter(({ earnedInr, spentInr }) => earnedInr || spentInr)
    .reverse();

const hasEarned = (tables, id) => earnsWith(tables, id) || recordsLinkedTo(tables.earning, 'vehicleId', id).length > 0;

export default function EarningsScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('earnings');
  const tables = useFocusedTables();
  const userId = useUser().id;
  const today = useToday();
  const [{ unit, back }, setPeriod] = useState({ unit: 'day', back: 0 });
  const earners = useMemo(() => recordsOf(tables.vehicle).filter(({ id }) => hasEarned(tables, id)), [tables]);
  const picked = earners.find(({ id }) => id === params.vehicleId);
  // The chart turns a page at a time, so that picking a bar never moves it.
  const pageBack = back - (back % BARS);
  const charted = useMemo(() => {
    const periods = periodsUpTo(today, { unit, count: BARS, back: pageBack });
    return takingsIn(tables, { userId, today, vehicles: picked ? [picked] : earners }, periods).map((one, index) => ({
      ...one,
      back: pageBack + BARS - 1 - index,
    }));
  }, [tables, userId, today, picked, earners, unit, pageBack]);
  const takings = charted.find((one) => one.back === back);
  const isDay = unit === 'day';
  const rows = useMemo(
    () => (isDay ? [...takings.earnings].sort(newestFirst) : activeDaysOf(takings)),
    [isDay, takings],
  );

  const addFare = () =>
    navigation.navigate('EarningForm', { vehicleId: picked?.id, date: isDay && back ? takings.from : undefined });
  const showVehicle = (id) => navigation.setParams({ vehicleId: id ?? undefined });
  const header = (
    <>
      <SegmentedTabs
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={unit}
        onChange={(value) => setPeriod({ unit: value, back: 0 })}
      />
      <KeptCard unit={unit} back={back} charted={charted} onPick={(value) => setPeriod({ unit, back: value })} />
      <Breakdown takings={takings} />
      {earners.length > 0 && !tables.repeatingCost?.size && (
        <RowCard>
          <ListRow
            icon={Repeat}
            title={t('rentOffer.title')}
            subtitle={t('rentOffer.message')}
            onPress={() =>
              navigation.navigate('RepeatingCostForm', {
                vehicleId: (picked ?? inGarageOrder(earners)[0])?.id,
                category: 'rent',
              })
            }
          />
        </RowCard>
      )}
      {rows.length > 0 && <SectionTitle title={t(isDay ? 'fares' : 'dayByDay')} />}
    </>
  );

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={<Button icon={IndianRupee} label={t('addFare')} onPress={addFare} />}
      actions={
        earners.length > 1 && (
          <VehiclePicker vehicles={earners} value={picked?.id} onChange={showVehicle} noneLabel={t('allVehicles')} />
        )
      }
    >
      <List
        key={unit}
        joined
        header={header}
        data={rows}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === rows.length - 1}>
            {!isDay ? (
              <DayRow
                takings={item}
                onPress={() => setPeriod({ unit: 'day', back: Math.max(0, daysBetween(item.from, today)) })}
              />
            ) : (
              <FareRow earning={item} />
            )}
          </CardSlice>
        )}
      />
    </Screen>
  );
}
