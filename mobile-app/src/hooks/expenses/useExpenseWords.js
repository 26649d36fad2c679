import { fuelOf } from '@pahiya/core/expenses';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { jobNames } from '../../libs/service/visitWords';
import useFormat from '../useFormat';
import { useFocusedTables } from '../useRecords';

/** Gives `wordsOf(expense)`: its `category`, its `title`, a `detail` if there is more to say, and its `vehicle`. */
export default function useExpenseWords() {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const { vehicle, trip, maintenanceEvent, buildEntry } = useFocusedTables();

  return useMemo(() => {
    // A search describes every expense, and looking a word up is the slow part of that.
    const known = {};
    const word = (key) => (known[key] ??= t(key));

    function fuelTitle(expense) {
      const fuel = fuelOf(expense, vehicle?.get(expense.vehicleId) ?? {});
      const isCharge = fuel === 'electric';
      if (expense.isEstimate) return trip?.get(expense.tripId)?.title ?? word(isCharge ? 'charging' : 'estimate.title');
      if (!fuel) return null;
      const name = word(isCharge ? [`charge.titles.${expense.chargePlace}`, 'charging'] : `fuelTypes.${fuel}`);
      return expense.quantity ? `${name}, ${format.quantity(expense.quantity, fuel)}` : name;
    }

    function ownTitle(expense) {
      const service = maintenanceEvent?.get(expense.maintenanceId);
      if (service) return jobNames(word, service);
      return expense.category === 'fuel' ? fuelTitle(expense) : buildEntry?.get(expense.buildEntryId)?.title;
    }

    return (expense) => {
      const category = word(`categories.${expense.category}`);
      const title = ownTitle(expense);
      return {
        category,
        title: title || expense.note || category,
        detail: title && title !== expense.note ? expense.note : null,
        vehicle: vehicle?.get(expense.vehicleId)?.model,
      };
    };
  }, [t, format, vehicle, trip, maintenanceEvent, buildEntry]);
}
