import { HOUR_MS, localDay } from '@pahiya/core/dates';
import { currentPrice, fuelsBoughtBy } from '@pahiya/core/fuel';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount, useUser } from './useAccount';
import useFormat from './useFormat';
import useToday from './useToday';

const KEPT = ['fuelPrices', 'kept'];

/** The prices kept on this device, refreshed from the server when it can be reached. Nothing waits for that. */
export function useFuelPrices() {
  const { api, kept } = useAccount();
  const { state, city } = useUser();
  const queryClient = useQueryClient();

  async function keep(name, value) {
    await kept.write(`prices/${name}`, value);
    await queryClient.cancelQueries({ queryKey: KEPT });
    await queryClient.invalidateQueries({ queryKey: KEPT });
  }

  useQuery({
    queryKey: ['fuelPrices', state, city],
    enabled: Boolean(state),
    staleTime: HOUR_MS,
    async queryFn() {
      const { items } = await api.get('/fuel-prices', { state, city });
      const listed = Object.fromEntries(items.map((price) => [price.fuelType, price]));
      await keep('listed', { ...(await kept.read('prices/listed')), ...listed });
      return items;
    },
  });

  const { data, isPending } = useQuery({
    queryKey: KEPT,
    staleTime: Infinity,
    queryFn: async () => ({ listed: await kept.read('prices/listed'), typed: await kept.read('prices/typed') }),
  });
  return { ...data, isPending, keep };
}

/**
 * The price of the fuel that a vehicle buys: its city's, its state's, the last one known, or the last one typed.
 * Gives `pricePerUnit` (null if there is none), `origin` in words ("Pune, as of today") and `remember(typedPrice)`.
 */
export function useFuelPrice(fuelType) {
  const { listed, typed, isPending, keep } = useFuelPrices();
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [fuel] = fuelsBoughtBy(fuelType);
  const price = currentPrice(listed?.[fuel], typed?.[fuel]);

  function originOf({ source, fetchedAt, ...places }) {
    const day = localDay(fetchedAt);
    const place = source === 'typed' ? t('price.yours') : places[source];
    return t(day === today ? 'price.asOfToday' : 'price.asOf', { place, date: format.date(day) });
  }

  return {
    isPending,
    pricePerUnit: price?.pricePerUnit ?? null,
    origin: price && originOf(price),
    // A price that cannot be remembered is simply asked for again.
    remember: (pricePerUnit) =>
      keep('typed', { ...typed, [fuel]: { pricePerUnit, fetchedAt: new Date().toISOString() } }).catch(() => {}),
  };
}
