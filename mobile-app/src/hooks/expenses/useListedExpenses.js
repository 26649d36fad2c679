import { monthOf, newestFirst, shiftMonth } from '@pahiya/core/dates';
import { datedIn } from '@pahiya/core/expenses';
import { matchesQuery, readAmount } from '@pahiya/core/input';
import { useDeferredValue, useMemo } from 'react';
import useFormat from '../useFormat';
import useToday from '../useToday';
import useExpenseWords from './useExpenseWords';

function useSearchTexts(expenses, isWanted) {
  const wordsOf = useExpenseWords();
  const format = useFormat();
  return useMemo(() => {
    const months = {};
    const monthName = (month) => (months[month] ??= format.monthName(month));
    const textOf = (expense) => [...Object.values(wordsOf(expense)), monthName(monthOf(expense.date))].join(' ');
    return isWanted ? expenses.map(textOf) : null;
  }, [expenses, isWanted, wordsOf, format]);
}

/** A word is looked for in an expense's text. A number also finds that amount, with any paise, or that year. */
function finderOf(word) {
  const { value } = readAmount(word);
  // Years of expenses repeat the same few texts.
  const verdicts = new Map();
  return ({ amountInr, date }, text) => {
    if (!verdicts.has(text)) verdicts.set(text, matchesQuery(word, text));
    return verdicts.get(text) || [amountInr, Math.floor(amountInr), Number(date.slice(0, 4))].includes(value);
  };
}

/**
 * The expenses to list, newest first: what a `query` finds in any month, or else a month's, perhaps of one category.
 * The present month runs on into the last one, so that the list is not bare on the 1st.
 */
export default function useListedExpenses(expenses, { month, category, query }) {
  const thisMonth = monthOf(useToday());
  const sought = useDeferredValue(query?.trim());
  const texts = useSearchTexts(expenses, Boolean(sought));

  const listed = useMemo(() => {
    function pick() {
      if (sought) {
        const finders = sought.split(/\s+/).map(finderOf);
        return expenses.filter((expense, index) => finders.every((finds) => finds(expense, texts[index])));
      }
      const own = datedIn(month, expenses);
      if (category) return own.filter((expense) => expense.category === category);
      return month === thisMonth ? own.concat(datedIn(shiftMonth(month, -1), expenses)) : own;
    }
    return pick().sort(newestFirst);
  }, [expenses, texts, sought, month, category, thisMonth]);
  return { listed, isFound: Boolean(sought) };
}
