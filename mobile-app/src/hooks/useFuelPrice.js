import { HOUR_MS } from '@pahiya/core/dates';
import { fuelsBoughtBy } from '@pahiya/core/fuel';
import { currentPrice, withArrivals } from '@pahiya/core/prices';
import { placeIn } from '@pahiya/core/regions';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUser } from './useAccount';
import useFormat from './useFormat';
import useToday from './useToday';

const KEPT = ['fuelPrices', 'kept'];
const STORED = 'prices/listed';

/** The prices kept on this device, refreshed from the server when it can be reached. Nothing waits for that. */
export function useFuelPrices() {
  const { api, kept } = useAccount();
  const { state, city } = useUser();
  const queryClient = useQueryClient();

  useQuery({
    queryKey: ['fuelPrices', state, city],
    enabled: Boolean(state),
    staleTime: HOUR_MS,
    // Coming back to an earlier city must fetch again, since the device now keeps another's prices.
    gcTime: 0,
    async queryFn() {
      const { items } = await api.get('/fuel-prices', { state, city });
      await kept.write(STORED, withArrivals(await kept.read(STORED), items, new Date().toISOString()));
      await queryClient.cancelQueries({ queryKey: KEPT });
      await queryClient.invalidateQueries({ queryKey: KEPT });
      return items;
    },
  });

  return useQuery({ queryKey: KEPT, staleTime: Infinity, queryFn: async () => (await kept.read(STORED)) ?? {} });
}

/**
 * For a form, the price of the fuel that a vehicle buys: its city's, its state's, the last one known, or the owner's.
 * Gives `pricePerUnit` (null if there is none) and `origin` in words ("Pune, as of today").
 */
export function useFuelPrice(fuelType) {
  const { data, isPending } = useFuelPrices();
  const { t, i18n } = useTranslation();
  const [format, today] = [useFormat(), useToday()];
  // The records as the form found them, so that neither a sync nor its own save searches them again.
  const [{ tables }] = useState(useAccount().state.getState);
  const [fuel] = fuelsBoughtBy(fuelType);
  const listed = data?.[fuel];
  const price = useMemo(() => currentPrice(fuel, { listed, tables, today }), [fuel, listed, tables, today]);

  function originOf({ date, ...from }) {
    const { city, state } = placeIn(i18n.language, from);
    const place = city || state || t('price.yours');
    return t(date === today ? 'price.asOfToday' : 'price.asOf', { place, date: format.date(date) });
  }

  return { isPending, pricePerUnit: price?.pricePerUnit ?? null, origin: price && originOf(price) };
}
