import { vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import RefusalActions from './RefusalActions';

const TONES = { waiting: 'due', blocked: 'quiet', refused: 'bad' };

function verbOf(op) {
  if (op.delete) return 'deleted';
  return op.create ? 'added' : 'changed';
}

function detailsOf(record, format) {
  const amount = record.amountInr ?? record.costInr;
  return [
    record.make && vehicleName(record),
    record.title ?? record.name ?? record.note,
    amount && format.inr(amount),
    record.distanceKm && format.distance(record.distanceKm),
    record.date && format.date(record.date),
  ].filter(Boolean);
}

export default function ChangeCard({ change }) {
  const { t } = useTranslation('garage');
  const format = useFormat();
  const [op, ...others] = change.ops;
  const details = detailsOf({ ...useRecord(op.type, op.id), ...op.set }, format);
  if (others.length) details.push(t('sync.andMore', { count: others.length }));

  return (
    <Card>
      <Row align="flex-start">
        <Stack gap="none" grow>
          <Text variant="strong">
            {t(`sync.${verbOf(op)}`, { record: t([`sync.records.${op.type}`, 'sync.records.other']) })}
          </Text>
          <Text variant="small" color="quiet" numberOfLines={3}>
            {[...details, t('sync.saved', { when: format.ago(change.savedAt) })].join(' · ')}
          </Text>
        </Stack>
        <Badge tone={TONES[change.status]} label={t([`sync.standings.${change.status}`, 'sync.standings.held'])} />
      </Row>
      {change.error && (
        <>
          <Text color="bad">{t([`sync.reasons.${change.error.code}`, 'sync.reasons.other'])}</Text>
          <RefusalActions change={change} />
        </>
      )}
    </Card>
  );
}
