import { OTHER } from '@pahiya/core/sync';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../useAccount';

const LISTS = ['mods', 'list'];

// A mod whose price changes between two pages can come in both.
const modsIn = ({ pages }) => [...new Map(pages.flatMap(({ items }) => items).map((mod) => [mod.id, mod])).values()];

/** The mods that pass some filters. A vehicle is described rather than named, since it may not have synced yet. */
export function useMods({ vehicle, ...filters }) {
  const api = useApi();
  const { type: vehicleType, make, model, fuelType } = (vehicle?.type !== OTHER && vehicle) || {};
  const params = { ...filters, vehicleType, make, model, ...(fuelType === 'electric' && { fuelType }) };
  return useInfiniteQuery({
    queryKey: [...LISTS, params],
    queryFn: ({ pageParam }) => api.get('/mods', { ...params, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: modsIn,
  });
}

/** One mod. If a list holds it, it shows at once. */
export function useMod(id) {
  const api = useApi();
  const cache = useQueryClient().getQueryCache();
  const findIn = (state) => state?.data && modsIn(state.data).find((mod) => mod.id === id);
  const listHolding = () =>
    cache
      .findAll({ queryKey: LISTS })
      .map(({ state }) => state)
      .find(findIn);
  return useQuery({
    queryKey: ['mods', 'one', id],
    queryFn: () => api.get(`/mods/${encodeURIComponent(id)}`),
    initialData: () => findIn(listHolding()),
    initialDataUpdatedAt: () => listHolding()?.dataUpdatedAt,
  });
}
