import { monthOf } from '@pahiya/core/dates';
import { StyleSheet } from 'react-native';
import CardSlice from '../../components/CardSlice';
import List from '../../components/List';
import Text from '../../components/Text';
import useExpenseWords from '../../hooks/expenses/useExpenseWords';
import { useCoveredEstimates } from '../../hooks/expenses/useSpending';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';
import ExpenseRow from './ExpenseRow';

/**
 * Sorted expenses, one card a month. Each card is headed by its month, unless that is `namedMonth`, which the screen
 * has named already. `noteOf(expense)` stands in for the vehicle's name.
 */
export default function ExpenseList({ expenses, namedMonth, noteOf, ...props }) {
  const format = useFormat();
  const wordsOf = useExpenseWords();
  const covered = useCoveredEstimates();

  function renderItem({ item, index }) {
    const month = monthOf(item.date);
    const [first, last] = [index - 1, index + 1].map((beside) => !expenses[beside]?.date.startsWith(month));
    const { title, detail, vehicle } = wordsOf(item);
    return (
      <>
        {first && month !== namedMonth && (
          <Text
            role="heading"
            aria-level={3}
            variant="label"
            color="quiet"
            style={[styles.month, index > 0 && styles.next]}
          >
            {format.month(month)}
          </Text>
        )}
        <CardSlice first={first} last={last}>
          <ExpenseRow
            expense={item}
            isCovered={covered.has(item)}
            title={title}
            notes={[noteOf ? noteOf(item) : vehicle, detail]}
          />
        </CardSlice>
      </>
    );
  }
  return <List joined data={expenses} renderItem={renderItem} {...props} />;
}

const styles = StyleSheet.create({ month: { paddingBottom: space.sm }, next: { paddingTop: space.lg } });
