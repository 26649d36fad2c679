import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import { iconOf } from '../../components/expenses/categoryIcons';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';

/** `notes` go under the title. Empty ones are left out. An estimate that `isCovered` is in no total. */
export default function ExpenseRow({ expense, title, notes, isCovered }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const format = useFormat();
  const { id, date, repeatingCostId } = expense;
  const open = () =>
    repeatingCostId
      ? navigation.navigate('PaymentForm', { id: repeatingCostId, date })
      : navigation.navigate('ExpenseForm', { id });
  return (
    <ListRow
      testID="expense-row"
      icon={iconOf(expense)}
      title={title}
      subtitle={[
        ...notes,
        repeatingCostId && t('repeats'),
        isCovered && t('estimate.covered', { context: expense.fuelType }),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={open}
      trailing={
        <Stack gap="none" align="flex-end">
          <Row gap="xs">
            <SyncMark id={id} />
            <Text variant="name" color={isCovered ? 'quiet' : undefined} style={isCovered && styles.covered}>
              {expense.isFree ? t('charge.kinds.free') : format.inr(expense.amountInr)}
            </Text>
          </Row>
          {expense.isEstimate && <Badge tone={isCovered ? 'quiet' : 'due'} label={t('estimate.badge')} />}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ covered: { textDecorationLine: 'line-through' } });
