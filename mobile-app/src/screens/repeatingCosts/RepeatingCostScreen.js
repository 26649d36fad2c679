import { sumInr } from '@pahiya/core/money';
import { scheduleIn } from '@pahiya/core/repeatingCosts';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import CardSlice from '../../components/CardSlice';
import { confirm, showMenu } from '../../components/dialogs';
import Figure from '../../components/Figure';
import GoneScreen from '../../components/GoneScreen';
import HeroCard from '../../components/HeroCard';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import useDeleteAndLeave from '../../hooks/useDeleteAndLeave';
import useFormat from '../../hooks/useFormat';
import { useTables } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import { costName, progressWords, whenItRepeats } from '../../libs/repeatingCosts/costWords';

/** One repeating cost, and each of its payments so far. */
export default function RepeatingCostScreen({ navigation, route }) {
  const { t } = useTranslation('repeatingCosts');
  const format = useFormat();
  const tables = useTables();
  const today = useToday();
  const save = useSave();
  const { isLeaving, deleteAndLeave } = useDeleteAndLeave();
  const { id } = route.params;
  const cost = tables.repeatingCost?.get(id);
  if (!cost) return isLeaving ? null : <GoneScreen />;

  const schedule = scheduleIn(tables, cost, today);
  const payments = [...schedule.payments].reverse();
  const progress = progressWords(t, format, cost, schedule);
  const paidInr = format.inr(sumInr(schedule.paid));
  const stop = () =>
    save([{ type: 'repeatingCost', id, set: { endsOn: today } }], { message: t('stopped'), undoable: true });

  async function erase() {
    const question = {
      title: t('erase.title'),
      message: t('erase.message', { amount: paidInr }),
      action: t('delete'),
      danger: true,
    };
    if (!payments.length || (await confirm(question))) await deleteAndLeave('repeatingCost', id, t('deleted'));
  }

  const openMenu = () =>
    showMenu(costName(t, cost), [
      schedule.nextOn && payments.length > 0 && { label: t('stop'), icon: CircleStop, run: stop },
      { label: t('erase.action'), icon: Trash, danger: true, run: erase },
    ]);

  const header = (
    <>
      <HeroCard>
        <Figure
          size="figure"
          label={whenItRepeats(t, format, cost)}
          value={format.inr(schedule.amountInr)}
          note={[
            tables.vehicle.get(cost.vehicleId)?.model,
            schedule.nextOn ? t('next', { day: format.day(schedule.nextOn) }) : t('ended'),
          ].join(' · ')}
        />
        {Boolean(cost.count) && <ProgressBar value={schedule.paid.length / cost.count} label={progress} />}
        <Row between wrap>
          <Text variant="name">{progress}</Text>
          <Text variant="name">{paidInr}</Text>
        </Row>
      </HeroCard>
      {payments.length > 0 && <Text color="quiet">{t('paymentsHint')}</Text>}
    </>
  );

  const renderItem = ({ item, index }) => (
    <CardSlice first={index === 0} last={index === payments.length - 1}>
      <ListRow
        testID="payment-row"
        title={format.weekdayDate(item.date)}
        subtitle={item.amountInr !== item.usualInr && t('usually', { amount: format.inr(item.usualInr) })}
        trailing={
          item.isSkipped ? (
            <Badge tone="quiet" label={t('skipped')} />
          ) : (
            <Text variant="name">{format.inr(item.amountInr)}</Text>
          )
        }
        onPress={() => navigation.navigate('PaymentForm', { id, date: item.date })}
      />
    </CardSlice>
  );

  return (
    <Screen
      title={costName(t, cost)}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('edit')}
            onPress={() => navigation.navigate('RepeatingCostForm', { id })}
          />
          <IconButton icon={EllipsisVertical} label={t('more')} onPress={openMenu} />
        </>
      }
    >
      <List joined header={header} data={payments} renderItem={renderItem} />
    </Screen>
  );
}
