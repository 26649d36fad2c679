import { countedExpenses, datedIn, totalsBy } from '@pahiya/core/expenses';
import { sumInr } from '@pahiya/core/money';
import { loggerOf } from '@pahiya/core/records';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoggerName } from '../../hooks/sharing/usePeople';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { useLinkedRecords, useRecord, useRecords } from '../../hooks/useRecords';
import Card from '../Card';
import Figure from '../Figure';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import Stack from '../Stack';
import Text from '../Text';

function WhoPaidCard({ vehicleId, month }) {
  const { t } = useTranslation('sharing');
  const { id: myId } = useUser();
  const format = useFormat();
  const loggerName = useLoggerName();
  const vehicle = useRecord('vehicle', vehicleId);
  const expenses = useLinkedRecords('expense', 'vehicleId', vehicleId);
  const paid = useMemo(() => datedIn(month, countedExpenses(expenses)), [expenses, month]);
  if (!vehicle || !paid.length) return null;
  const total = sumInr(paid);

  return (
    <Card testID="who-paid">
      <Figure
        label={t('whoPaid.title', { month: format.monthName(month) })}
        value={format.inr(total)}
        note={t('whoPaid.note', { name: vehicle.model })}
      />
      {totalsBy(paid, (expense) => loggerOf(expense, myId)).map(([loggedBy, amountInr]) => {
        const name = loggerName({ vehicleId, loggedBy });
        return (
          <Stack key={loggedBy} gap="xs">
            <Row between>
              <Text numberOfLines={1} grow>
                {name}
              </Text>
              <Text variant="strong">{format.inr(amountInr)}</Text>
            </Row>
            <ProgressBar value={amountInr / total} label={name} />
          </Stack>
        );
      })}
    </Card>
  );
}

/** A month's shared total and each person's part of it, for one vehicle or, with no id, for each that is shared. */
export default function WhoPaidCards({ vehicleId, month }) {
  return useRecords('vehicleMember')
    .filter((one) => one.isOwner && (!vehicleId || one.vehicleId === vehicleId))
    .map((owner) => <WhoPaidCard key={owner.id} vehicleId={owner.vehicleId} month={month} />);
}
