import { addDays } from '@pahiya/core/dates';
import { sumInr } from '@pahiya/core/money';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import CardSlice from '../../components/CardSlice';
import List, { ListHeader } from '../../components/List';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useExpenseWords from '../../hooks/expenses/useExpenseWords';
import { useCoveredEstimates } from '../../hooks/expenses/useSpending';
import { useLoggerName } from '../../hooks/sharing/usePeople';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import { space } from '../../theme';
import ExpenseRow from './ExpenseRow';

// FlashList draws a whole screenful of rows under its own header, however tall that is. As the first item, the header
// counts towards the screenful.
const HEADER = { id: 'header' };
const typeOf = (item) => (item === HEADER ? 'header' : 'expense');

/** Sorted expenses, one card a day under that day's subtotal. `noteOf(expense)` stands in for the vehicle's name. */
export default function ExpenseList({ expenses, noteOf, header, empty }) {
  const format = useFormat();
  const today = useToday();
  const wordsOf = useExpenseWords();
  const loggerName = useLoggerName();
  const covered = useCoveredEstimates();
  const items = useMemo(() => [HEADER].concat(expenses), [expenses]);

  function subtotalFrom(start) {
    let end = start;
    while (items[end]?.date === items[start].date) end += 1;
    return sumInr(items.slice(start, end).filter((expense) => !covered.has(expense)));
  }

  function renderItem({ item, index }) {
    if (item === HEADER) return <ListHeader>{header}</ListHeader>;
    const first = items[index - 1].date !== item.date;
    const { title, detail, vehicle } = wordsOf(item);
    return (
      <>
        {first && (
          <Row between testID="expense-day" style={[styles.day, index > 0 && styles.next]}>
            <Text role="heading" aria-level={3} variant="label" color="quiet">
              {item.date < addDays(today, -1) ? format.weekdayDate(item.date) : format.day(item.date)}
            </Text>
            <Text variant="tag" color="quiet">
              {format.inr(subtotalFrom(index))}
            </Text>
          </Row>
        )}
        <CardSlice first={first} last={items[index + 1]?.date !== item.date}>
          <ExpenseRow
            expense={item}
            isCovered={covered.has(item)}
            title={title}
            notes={[noteOf ? noteOf(item) : vehicle, loggerName(item), detail]}
          />
        </CardSlice>
      </>
    );
  }
  return (
    <List
      joined
      data={items}
      getItemType={typeOf}
      renderItem={renderItem}
      ListFooterComponent={expenses.length ? null : empty}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: space.xs, paddingRight: space.md },
  next: { paddingTop: space.md },
});
