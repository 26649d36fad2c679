import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isWishFor } from '@pahiya/core/mods';
import { toast } from '../../components/toast';
import { failureMessage } from '../../i18n/messages';
import { useApi } from '../useAccount';

const WISHLIST = ['mods', 'wishlist'];

const isSameWish = (one, other) => one.mod.id === other.mod.id && isWishFor(one, other.vehicleId);

/** A query of `{ mod, vehicleId }`s, newest first. */
export function useWishlist(options) {
  const api = useApi();
  return useQuery({ queryKey: WISHLIST, queryFn: async () => (await api.get('/wishlist')).items, ...options });
}

/** `[isWished, toggle]` for a mod on a vehicle. A tap shows at once, and is taken back with a message if it fails. */
export function useWish(mod, vehicleId = null) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { t } = useTranslation('mods');
  const { data: saved } = useWishlist({ refetchOnMount: false, retryOnMount: false });
  const onTheirWay = useMutationState({
    filters: { mutationKey: WISHLIST, status: 'pending' },
    select: ({ state }) => state.variables,
  }).filter((wish) => isSameWish(wish, { mod, vehicleId }));

  const { mutate } = useMutation({
    mutationKey: WISHLIST,
    scope: { id: 'wishlist' },
    // Nothing reads a finished wish, so it need not be kept for the usual five minutes.
    gcTime: 500,
    mutationFn: (wish) =>
      api[wish.isWished ? 'put' : 'delete'](`/wishlist/${wish.mod.id}`, { vehicleId: wish.vehicleId }),
    onSuccess(_, { isWished, ...item }) {
      const action = { label: t('undo'), onClick: () => mutate({ ...item, isWished: true }) };
      if (isWished) toast.dismiss(item.mod.id);
      else toast.success(t('wishlist.removed'), { id: item.mod.id, action });

      const others = (items) => items.filter((one) => !isSameWish(one, item));
      const patched = queryClient.setQueryData(
        WISHLIST,
        (items) => items && [...(isWished ? [item] : []), ...others(items)],
      );
      // A read that set out before this write would bring back the old list.
      const isInDoubt = !patched || queryClient.isFetching({ queryKey: WISHLIST }) > 0;
      return isInDoubt && reread(queryClient);
    },
    onError: (failure) => toast.error(failureMessage(t, failure)),
  });

  const isWished = onTheirWay.at(-1)?.isWished ?? Boolean(saved?.some((item) => isSameWish(item, { mod, vehicleId })));
  return [isWished, () => mutate({ mod, vehicleId, isWished: !isWished })];
}

async function reread(queryClient) {
  await queryClient.cancelQueries({ queryKey: WISHLIST });
  await queryClient.invalidateQueries({ queryKey: WISHLIST });
}
