import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { choose } from '../../components/dialogs';
import useImportWords from '../../hooks/transfer/useImportWords';
import { space } from '../../theme';
import ImportFile from './ImportFile';
import ImportQuestion from './ImportQuestion';

function Picker({ title, value, values, nameOf, onChange }) {
  async function pick() {
    const chosen = await choose({ title, value, options: values.map((one) => ({ value: one, label: nameOf(one) })) });
    if (chosen) onChange(chosen);
  }
  return (
    <Chip aria-label={`${title}: ${nameOf(value)}`} label={nameOf(value)} trailingIcon={ChevronDown} onPress={pick} />
  );
}

function Column({ column: { id, unitId, position, title, samples, meaning, meanings, unit, units }, onChange }) {
  const { t } = useTranslation('transfer');
  const { columnName, meaningName } = useImportWords();
  const name = columnName(title, position);
  return (
    <Stack gap="none" style={styles.column}>
      <Text variant="strong" color={meaning === 'ignore' ? 'quiet' : 'text'} numberOfLines={2}>
        {name}
      </Text>
      <Text variant="small" color="quiet" numberOfLines={1}>
        {samples.join('  ·  ') || t('import.emptyColumn')}
      </Text>
      <Row wrap style={styles.pickers}>
        <Picker
          title={name}
          value={meaning}
          values={meanings}
          nameOf={meaningName}
          onChange={(value) => onChange(id, value)}
        />
        {units && (
          <Picker
            title={name}
            value={unit}
            values={units}
            nameOf={(one = 'unsaid') => t(`import.units.${one}`)}
            onChange={(value) => onChange(unitId, value)}
          />
        )}
      </Row>
    </Stack>
  );
}

/** What a file leaves open, and what each of its columns was taken for. */
export default function ImportColumns({ importing, onEdit, onDone }) {
  const { t } = useTranslation('transfer');
  const { logbook, answers, answer, rows, isReading } = importing;
  const { asked, tables, format, problem } = logbook;

  function change(id, value) {
    onEdit();
    answer(id, value);
  }

  return (
    <Screen
      title={t('import.checkColumns')}
      footer={<Button label={t('import.checkRows')} busy={isReading} disabled={!rows} onPress={onDone} />}
    >
      <ImportFile importing={importing} />
      {asked.map((question) => (
        <ImportQuestion
          key={question.id}
          question={question}
          value={answers[question.id]}
          onChange={(value) => answer(question.id, value)}
        />
      ))}
      {problem && <Banner tone="bad" message={t(`import.problems.${problem}`)} />}
      {tables.map(({ title, columns }, index) => (
        <Fragment key={index}>
          <SectionTitle
            title={tables.length > 1 ? title || t('import.table', { number: index + 1 }) : t('import.understood')}
          />
          <RowCard>
            {columns.map((column) => (
              <Column key={column.id} column={column} onChange={change} />
            ))}
          </RowCard>
        </Fragment>
      ))}
      {format !== 'spreadsheet' && format !== 'messages' && (
        <Banner tone="quiet" message={t('import.knownColumns')}>
          <Button small kind="plain" label={t('import.ownColumns')} onPress={() => change('format', 'spreadsheet')} />
        </Banner>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { paddingTop: space.md, paddingBottom: space.sm }, pickers: { rowGap: 0 } });
