import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useConflictSides from '../../hooks/sync/useConflictSides';
import useRecordWords from '../../hooks/sync/useRecordWords';
import useFormat from '../../hooks/useFormat';
import ConflictSides from './ConflictSides';
import RefusalActions from './RefusalActions';

const TONES = { waiting: 'due', blocked: 'quiet', refused: 'bad' };

function verbOf(op) {
  if (op.delete) return 'deleted';
  return op.create ? 'added' : 'changed';
}

function Trouble({ change }) {
  const { t } = useTranslation('sync');
  const sides = useConflictSides(change);
  if (sides) return <ConflictSides change={change} {...sides} />;
  const reason = t([`reasons.${change.error.code}`, 'reasons.other']);
  if (change.error.code === 'setAside') return <Text color="quiet">{reason}</Text>;
  return (
    <>
      <Text color="bad">{reason}</Text>
      <RefusalActions change={change} />
    </>
  );
}

export default function ChangeCard({ change }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const words = useRecordWords();
  const [op, ...others] = change.ops;
  const status = change.error?.code === 'setAside' ? 'waiting' : change.status;
  const summary = words.summary(op.type, op.id);
  const saved = t('saved', { when: format.ago(change.savedAt) });

  return (
    <Card testID="change">
      <Stack gap="none">
        <Row align="flex-start" between wrap>
          <Text variant="strong">{t(`titles.${verbOf(op)}`, { record: words.typeName(op.type) })}</Text>
          <Badge tone={TONES[status]} label={t(`statuses.${status}`)} />
        </Row>
        {Boolean(summary) && <Text numberOfLines={3}>{summary}</Text>}
        <Text variant="small" color="quiet">
          {others.length ? `${saved} · ${t('andMore', { count: others.length })}` : saved}
        </Text>
      </Stack>
      {change.error && <Trouble change={change} />}
    </Card>
  );
}
