import { hasPremium } from '@pahiya/core/plans';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { createPurchases } from '../../offline/purchases';
import { createRetrier } from '../../offline/retrier';
import { useAccount, useUser } from '../useAccount';
import { useAdoptUser } from '../useProfile';
import { useServices } from '../useServices';

export const useHasPremium = () => hasPremium(useUser(), new Date());

function usePurchases() {
  const { billing } = useServices();
  const account = useAccount();
  return useMemo(() => billing && createPurchases({ billing, account }), [billing, account]);
}

function useWelcome() {
  const { t } = useTranslation('account');
  const { session } = useServices();
  const adopt = useAdoptUser();
  return async (granted) => {
    const { user } = session.state.getState();
    await adopt(granted);
    if (user?.id === granted.id && !hasPremium(user, new Date()))
      toast.success(t('premium.welcome'), { id: 'premium' });
  };
}

/** The store's offers as a query, or null in a build with no billing. */
export function useOffers() {
  const { billing } = useServices();
  const query = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers(), enabled: Boolean(billing) });
  return billing && query;
}

/** `notice` names how the last try ended, if it did not grant premium. `running` is 'buy' or 'restore' during one. */
export function useCheckout() {
  const purchases = usePurchases();
  const welcome = useWelcome();
  const { mutate, data, variables, isError, isPending } = useMutation({
    mutationFn: ({ action, offerId }) => purchases[action](offerId),
    onSuccess: ({ user }) => user && welcome(user),
  });
  return {
    notice: isError ? `${variables.action}Failed` : data?.notice,
    running: isPending ? variables.action : null,
    buy: (offerId) => mutate({ action: 'buy', offerId }),
    restore: () => mutate({ action: 'restore' }),
  };
}

/** Finishes by itself a purchase that lost signal cut off, a payment that the bank confirmed late, or a renewal. */
export function useFinishPurchases() {
  const purchases = usePurchases();
  const account = useAccount();
  const user = useUser();
  const welcome = useWelcome();

  const finish = useEffectEvent(async () => {
    const granted = await purchases.catchUp(user);
    if (granted) await welcome(granted);
  });

  useEffect(() => {
    if (!purchases) return undefined;
    const retrier = createRetrier('purchase', () => finish());
    const stopListening = account.onSynced(retrier.run);
    retrier.run();
    return () => {
      stopListening();
      retrier.stop();
    };
  }, [purchases, account]);
}
