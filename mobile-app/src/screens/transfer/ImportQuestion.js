import { readAmount } from '@pahiya/core/input';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TextField from '../../components/fields/TextField';
import useImportWords from '../../hooks/transfer/useImportWords';
import useFormat from '../../hooks/useFormat';

// The rest of a column's meanings are in the list of columns below.
const LIKELY_MEANINGS = 6;

function NumberAnswer({ label, value, onChange }) {
  const { t } = useTranslation('transfer');
  const [text, setText] = useState(value ? String(value) : '');
  const [problem, setProblem] = useState(null);

  function submit() {
    const read = readAmount(text);
    setProblem(read.value > 0 ? null : (read.problem ?? 'amountTooSmall'));
    if (read.value > 0) onChange(read.value);
  }

  return (
    <Stack gap="sm">
      <TextField
        label={label}
        prefix="₹"
        inputMode="decimal"
        value={text}
        error={problem && t(`common:problems.${problem}`)}
        onChange={setText}
        onSubmitEditing={submit}
      />
      {text !== '' && !(value && readAmount(text).value === value) && (
        <Button small kind="outline" label={t('import.useNumber')} onPress={submit} />
      )}
    </Stack>
  );
}

/** One of readLogbook's questions. */
export default function ImportQuestion({ question, value, onChange }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const { kindName, columnName, meaningName } = useImportWords();
  const { id, topic = id, options, example, column, position, currency, takesNumber } = question;
  const words = (part) =>
    t(`import.questions.${topic}.${part}`, { example, currency, column: columnName(column, position) });
  const title = words(currency ? 'named' : 'title');

  function labelOf(option) {
    if (topic === 'category') return kindName(option.value);
    if (topic === 'column') return meaningName(option.value);
    if ('label' in option) return columnName(option.label, option.value);
    return words(takesNumber || topic === 'vehicle' ? 'otherwise' : option.value);
  }

  return (
    <Card>
      <Text variant="name">{title}</Text>
      {takesNumber && (
        <NumberAnswer label={words('number')} value={value !== options[0].value && value} onChange={onChange} />
      )}
      <Stack gap="none" role="radiogroup" aria-label={title}>
        {(topic === 'column' ? options.slice(0, LIKELY_MEANINGS) : options).map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            leading={
              <Icon
                icon={option.value === value ? CircleCheck : Circle}
                color={option.value === value ? 'link' : 'quiet'}
              />
            }
            title={labelOf(option)}
            subtitle={
              option.day
                ? format.fullDate(option.day)
                : option.example && t('import.example', { example: option.example })
            }
            trailing={null}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </Card>
  );
}
