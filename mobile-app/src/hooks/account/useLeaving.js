import { localDay } from '@pahiya/core/dates';
import { GRACE_DAYS } from '@pahiya/core/deletion';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { choose, confirm } from '../../components/dialogs';
import { useAccount, useApi, useUser } from '../useAccount';
import useFormat from '../useFormat';
import { useAdoptUser } from '../useProfile';
import useSignOut from '../useSignOut';

export function useSignOutEverywhere() {
  const { t } = useTranslation('account');
  const api = useApi();
  const signOut = useSignOut();
  return async () => {
    const question = { title: t('everywhere.title'), message: t('everywhere.message'), action: t('everywhere.action') };
    if (await confirm(question)) await signOut({ first: () => api.delete('/me/sessions') });
  };
}

/** Asks once more, requests the deletion, clears this device, and says when the account will be gone. */
export function useDeleteAccount() {
  const { t } = useTranslation('account');
  const { fullDate } = useFormat();
  const { handle } = useUser();
  const api = useApi();
  const signOut = useSignOut();

  return async () => {
    const question = {
      title: t('deletion.confirm.title', { handle }),
      message: t('deletion.confirm.message', { days: GRACE_DAYS }),
      action: t('deletion.confirm.action'),
    };
    if (!(await confirm({ ...question, danger: true }))) return;
    let request;
    await signOut({ first: async () => (request = await api.delete('/me')) });
    if (!request) return;
    const message = t('deletion.done.message', { date: fullDate(localDay(request.purgeAt)) });
    await choose({ title: t('deletion.done.title'), message, options: [], cancel: t('done') });
  };
}

export function useCancelDeletion() {
  const account = useAccount();
  const adopt = useAdoptUser();
  return useMutation({
    mutationFn: () => account.api.delete('/me/deletion').then(adopt),
    onSuccess: () => void account.sync(),
  });
}
