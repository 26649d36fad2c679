import { withoutLoggedPayments } from '@pahiya/core/expenses';
import { recordsOf } from '@pahiya/core/records';
import { scheduleIn } from '@pahiya/core/repeatingCosts';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Stack from '../../components/Stack';
import useChangePayment from '../../hooks/repeatingCosts/useChangePayment';
import useFormat from '../../hooks/useFormat';
import { useFocusedTables } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import { costName, whenItRepeats } from '../../libs/repeatingCosts/costWords';

/** Each daily cost that falls today, to be skipped with one tap on a day off. */
export default function TodaysPayments() {
  const { t } = useTranslation('repeatingCosts');
  const navigation = useNavigation();
  const format = useFormat();
  const tables = useFocusedTables();
  const today = useToday();
  const changePayment = useChangePayment();
  const due = recordsOf(tables.repeatingCost)
    .filter(({ every, vehicleId }) => every === 'day' && !tables.vehicle.get(vehicleId)?.soldOn)
    .map((cost) => ({ cost, payment: scheduleIn(tables, cost, today).payments.at(-1) }))
    .filter(({ payment }) => payment?.date === today && withoutLoggedPayments(tables, [payment]).length > 0);
  if (!due.length) return null;

  return (
    <RowCard>
      {due.map(({ cost, payment }) => (
        <Row key={cost.id}>
          <Stack grow>
            <ListRow
              icon={Repeat}
              tone={payment.isSkipped ? 'quiet' : undefined}
              title={`${costName(t, cost)}, ${format.inr(payment.amountInr)}`}
              subtitle={payment.isSkipped ? t('skippedToday') : whenItRepeats(t, format, cost)}
              trailing={null}
              onPress={() => navigation.navigate('RepeatingCost', { id: cost.id })}
            />
          </Stack>
          <Button
            kind="link"
            label={t(payment.isSkipped ? 'countIt' : 'notToday')}
            onPress={() => changePayment(payment, payment.isSkipped ? undefined : { kind: 'skip' })}
          />
        </Row>
      ))}
    </RowCard>
  );
}
