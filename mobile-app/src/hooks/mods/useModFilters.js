import { useNavigation, useRoute } from '@react-navigation/native';
import { MOD_CATEGORIES, MOD_SORTS } from '@pahiya/core/mods';
import { useVehicles } from '../useRecords';

export const ANY_VEHICLE = 'any';

const rupeesIn = (param) => (/^\d{1,7}(\.\d\d?)?$/.test(param) ? Number(param) : undefined);

/** `[filters, change]`. They live in the route, so that reloads and links keep them. Fit starts on the default vehicle. */
export default function useModFilters() {
  const { params = {} } = useRoute();
  const { setParams } = useNavigation();
  const vehicles = useVehicles();
  const chosen = vehicles.find(({ id }) => id === params.vehicleId) ?? vehicles[0];
  const filters = {
    vehicle: params.vehicleId === ANY_VEHICLE ? undefined : chosen,
    category: MOD_CATEGORIES.find((category) => category === params.category),
    sort: MOD_SORTS.find((sort) => sort === params.sort),
    budgetMin: rupeesIn(params.budgetMin),
    budgetMax: rupeesIn(params.budgetMax),
  };
  return [filters, setParams];
}
