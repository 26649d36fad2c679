import { compareDates } from '@pahiya/core/dates';
import { recordsOf } from '@pahiya/core/records';
import { scheduleIn } from '@pahiya/core/repeatingCosts';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import { CATEGORY_ICONS } from '../../components/expenses/categoryIcons';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { useAllVehicles, useFocusedTables } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import { costName, progressWords, whenItRepeats } from '../../libs/repeatingCosts/costWords';
import { space } from '../../theme';

const hasEnded = ({ schedule }) => Number(!schedule.nextOn);

export default function RepeatingCostsScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('repeatingCosts');
  const format = useFormat();
  const tables = useFocusedTables();
  const today = useToday();
  const vehicles = useAllVehicles();
  const picked = vehicles.find(({ id }) => id === params.vehicleId);
  if (!vehicles.length) return <NoVehiclesScreen title={t('title')} />;

  const rows = recordsOf(tables.repeatingCost)
    .filter(({ vehicleId }) => !picked || vehicleId === picked.id)
    .map((cost) => ({ id: cost.id, cost, schedule: scheduleIn(tables, cost, today) }))
    .sort((a, b) => hasEnded(a) - hasEnded(b) || compareDates(a.schedule.nextOn, b.schedule.nextOn));

  function renderItem({ item: { cost, schedule } }) {
    const vehicle = !picked && vehicles.length > 1 && tables.vehicle.get(cost.vehicleId)?.model;
    const progress = progressWords(t, format, cost, schedule);
    return (
      <Card
        testID="repeating-cost"
        style={styles.card}
        onPress={() => navigation.navigate('RepeatingCost', { id: cost.id })}
      >
        <ListRow
          icon={CATEGORY_ICONS[cost.category]}
          tone={schedule.nextOn ? undefined : 'quiet'}
          title={costName(t, cost)}
          subtitle={[whenItRepeats(t, format, cost), vehicle].filter(Boolean).join(' · ')}
          trailing={<Text variant="name">{format.inr(schedule.amountInr)}</Text>}
        />
        {Boolean(cost.count) && <ProgressBar value={schedule.paid.length / cost.count} label={progress} />}
        <Row between wrap>
          <Text variant="tag">{progress}</Text>
          <Text variant="small" color="quiet">
            {schedule.nextOn ? t('next', { day: format.day(schedule.nextOn) }) : t('ended')}
          </Text>
        </Row>
      </Card>
    );
  }

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={
        vehicles.length > 1 && (
          <VehiclePicker
            vehicles={vehicles}
            value={picked?.id}
            onChange={(id) => navigation.setParams({ vehicleId: id ?? undefined })}
            noneLabel={t('allVehicles')}
          />
        )
      }
      footer={
        !picked?.soldOn && (
          <Button
            icon={Plus}
            label={t('add')}
            onPress={() => navigation.navigate('RepeatingCostForm', { vehicleId: picked?.id })}
          />
        )
      }
    >
      <List
        data={rows}
        renderItem={renderItem}
        empty={<EmptyState icon={Repeat} title={t('empty.title')} message={t('empty.message')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, paddingTop: space.xs } });
