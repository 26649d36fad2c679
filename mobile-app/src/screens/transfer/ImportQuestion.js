import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';

/** One of readLogbook's questions. */
export default function ImportQuestion({ question: { id, options, example, column }, value, onChange }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const title = t(`import.questions.${id}.title`, { example, column });

  function labelOf(option) {
    if (option.label) return option.label;
    if (id === 'category') return t(`expenses:categories.${option.value}`);
    if (typeof option.value === 'number') return t('import.column', { number: option.value + 1 });
    return t(`import.questions.${id}.${id === 'vehicle' ? 'all' : option.value}`);
  }

  return (
    <Card>
      <Stack gap="none" role="radiogroup" aria-label={title}>
        <Text variant="name">{title}</Text>
        {options.map((option) => (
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
