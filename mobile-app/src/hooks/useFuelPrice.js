import { HOUR_MS } from '@pahiya/core/dates';
import { fuelsBoughtBy } from '@pahiya/core/fuel';
import { newerStatePrice, priceOnDay, withArrivals } from '@pahiya/core/prices';
import { placeIn } from '@pahiya/core/regions';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useUser } from './useAccount';
import useFormat from './useFormat';
import useToday from './useToday';

const ON_DEVICE = ['fuelPrices', 'onDevice'];
const STORAGE_KEY = 'prices/listed';

/** The prices stored on this device, refreshed from the server when it can be reached. Nothing waits for that. */
export function useFuelPrices() {
  const { api, storage } = useAccount();
  const { state, city } = useUser();
  const queryClient = useQueryClient();

  const { failureCount, isPaused } = useQuery({
    queryKey: ['fuelPrices', state, city],
    enabled: Boolean(state),
    staleTime: HOUR_MS,
    // Coming back to an earlier city must fetch again, since the device holds another's prices by then.
    gcTime: 0,
    async queryFn() {
      const { items } = await api.get('/fuel-prices', { state, city });
      const prices = withArrivals(await storage.read(STORAGE_KEY), items, new Date().toISOString(), state);
      await storage.write(STORAGE_KEY, prices);
      await queryClient.cancelQueries({ queryKey: ON_DEVICE });
      await queryClient.invalidateQueries({ queryKey: ON_DEVICE });
      return items;
    },
  });

  const { data, isPending } = useQuery({
    queryKey: ON_DEVICE,
    staleTime: Infinity,
    queryFn: async () => (await storage.read(STORAGE_KEY)) ?? {},
  });
  return { byFuel: data, isPending, hasFailed: failureCount > 0 || isPaused };
}

/**
 * For a form, the price of the fuel that a vehicle buys: its city's, its state's, the last one known, or the owner's.
 * @param {string} fuelType
 * @param {{ day?: string, chargePlace?: 'home' | 'public' }} [purchase] Today by default. A trip names no place, and
 *   takes the home rate if there is one.
 * @returns `pricePerUnit` (null if there is none), `origin` in words ("Pune, as of today"), the state's `newer` price
 *   in the same two fields, and whether the request for listed prices `hasFailed`.
 */
export function useFuelPrice(fuelType, { day, chargePlace } = {}) {
  const { byFuel, isPending, hasFailed } = useFuelPrices();
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // The records as the form found them, so that neither a sync nor its own save searches them again.
  const [{ tables }] = useState(useAccount().state.getState);
  const [fuel] = fuelsBoughtBy(fuelType);
  const listed = byFuel?.[fuel];

  const price = useMemo(() => {
    const at = (place) => priceOnDay(fuel, day ?? today, { listed, tables, today, chargePlace: place });
    if (fuel !== 'electric') return at();
    return chargePlace ? at(chargePlace) : (at('home') ?? at('public'));
  }, [fuel, day, chargePlace, listed, tables, today]);

  function described({ pricePerUnit, date, ...from }) {
    const { city, state } = placeIn(i18n.language, from);
    const place = city || state || t('price.yours');
    const origin = t(date === today ? 'price.asOfToday' : 'price.asOf', { place, date: format.date(date) });
    return { pricePerUnit, origin };
  }

  if (!price) return { isPending, hasFailed, pricePerUnit: null, origin: null, newer: null };
  const newer = newerStatePrice(price);
  return { isPending, hasFailed, ...described(price), newer: newer && described(newer) };
}
