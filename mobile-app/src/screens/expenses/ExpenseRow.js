import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { iconOf } from './categories';

/** `notes` follow the date under the title. Empty ones are left out. */
export default function ExpenseRow({ expense, title, notes }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <ListRow
      testID="expense-row"
      icon={iconOf(expense)}
      title={title}
      subtitle={[format.day(expense.date), ...notes].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('ExpenseForm', { id: expense.id })}
      trailing={
        <Stack gap="none" align="flex-end">
          <Row gap="xs">
            <SyncMark id={expense.id} />
            <Text variant="name">{expense.isFree ? t('charge.kinds.free') : format.inr(expense.amountInr)}</Text>
          </Row>
          {expense.isEstimate && <Badge tone="due" label={t('estimate.badge')} />}
        </Stack>
      }
    />
  );
}
