import { sumInr } from '@pahiya/core/money';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import SearchField from '../../components/fields/SearchField';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useCoveredEstimates } from '../../hooks/expenses/useSpending';
import useFormat from '../../hooks/useFormat';

/** The search box, and the count and total of what it `found`. Closing it changes the query to null. */
export default function ExpenseSearch({ query, onChange, found }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const covered = useCoveredEstimates();
  const countedInr = (expense) => (covered.has(expense) ? 0 : expense.amountInr);
  const figures = found && { number: format.number(found.length), amount: format.inr(sumInr(found, countedInr)) };
  return (
    <>
      <Row gap="xs">
        <SearchField grow autoFocus label={t('searchLabel')} value={query} onChange={onChange} />
        <IconButton icon={X} label={t('closeSearch')} onPress={() => onChange(null)} />
      </Row>
      <Text aria-live="polite" color="quiet">
        {found ? t('found', figures) : t('searchHint')}
      </Text>
    </>
  );
}
