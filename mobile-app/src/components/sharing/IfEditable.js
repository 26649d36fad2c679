import { mayApply, RECORD_TYPES } from '@pahiya/core/records';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useLoggerName } from '../../hooks/sharing/usePeople';
import useRecordWords from '../../hooks/sync/useRecordWords';
import { useUser } from '../../hooks/useAccount';
import { useRecord } from '../../hooks/useRecords';
import Banner from '../Banner';
import Card from '../Card';
import Row from '../Row';
import Screen from '../Screen';
import Text from '../Text';

function OthersEntry({ type, record }) {
  const { t } = useTranslation('sharing');
  const words = useRecordWords();
  const name = useLoggerName()(record);
  const { fields, links, automatic } = RECORD_TYPES[type];
  const hidden = [...automatic, ...links.filter(({ to }) => to !== 'vehicle').map(({ field }) => field)];
  const lines = Object.keys(fields)
    .filter((field) => !hidden.includes(field) && words.hasLabel(field) && record[field] && record[field].length !== 0)
    .map((field) => [field, words.value(type, field, record)]);
  if (record.receiptPhotoId) lines.push(['receiptPhotoId', t('entry.receiptKept')]);

  return (
    <Screen title={words.typeName(type)}>
      <Card testID="others-entry">
        {lines.map(([field, value]) => (
          <Row key={field} gap="lg" align="flex-start">
            <Text color="quiet">{t(`sync:fields.${field}`)}</Text>
            <Text variant="strong" align="right" grow>
              {value}
            </Text>
          </Row>
        ))}
      </Card>
      <Banner tone="link" icon={UserRound} title={t('entry.loggedBy', { name })} message={t('entry.notYours')} />
    </Screen>
  );
}

/** Shows a record's form, its `children`, to those who may change it. Other members get to read it. */
export default function IfEditable({ type, id, children }) {
  const record = useRecord(type, id);
  return mayApply({ type }, record, useUser().id) ? children : <OthersEntry type={type} record={record} />;
}
