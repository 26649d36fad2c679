import { opsKeepingBoth, opsKeepingOne, sameFillsIn } from '@pahiya/core/sharing';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLoggerName } from '../../hooks/sharing/usePeople';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { useFocusedTables, useRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import Button from '../Button';
import Card from '../Card';
import ListRow from '../ListRow';
import Stack from '../Stack';
import Text from '../Text';

function Question() {
  const { t } = useTranslation('sharing');
  const { id: myId } = useUser();
  const format = useFormat();
  const today = useToday();
  const tables = useFocusedTables();
  const loggerName = useLoggerName();
  const save = useSave();
  const pair = useMemo(() => sameFillsIn(tables, myId, today), [tables, myId, today]);
  if (!pair) return null;

  function rowOf(fill) {
    const ops = opsKeepingOne(fill, pair, myId);
    const title = `${loggerName(fill)} · ${format.inr(fill.amountInr)}`;
    const keep = () => save(ops, { message: t('sameFill.merged'), undoable: true });
    const label = t('sameFill.keep');
    return (
      <ListRow
        key={fill.id}
        title={title}
        subtitle={[format.day(fill.date), fill.odometerKm && format.distance(fill.odometerKm, 0)]
          .filter(Boolean)
          .join(' · ')}
        trailing={ops && <Button small kind="outline" label={label} aria-label={`${label}: ${title}`} onPress={keep} />}
      />
    );
  }

  return (
    <Card testID="same-fill">
      <Stack gap="none">
        <Text variant="name">{t('sameFill.title')}</Text>
        <Text color="quiet">{t('sameFill.message', { name: tables.vehicle.get(pair[0].vehicleId)?.model })}</Text>
        {pair.map(rowOf)}
      </Stack>
      <Button small kind="plain" label={t('sameFill.separate')} onPress={() => save(opsKeepingBoth(pair))} />
    </Card>
  );
}

/** Asks about two people's fills that look like one. It costs nothing to someone who shares no vehicle. */
export default function SameFillCard() {
  return useRecords('vehicleMember').length > 0 && <Question />;
}
