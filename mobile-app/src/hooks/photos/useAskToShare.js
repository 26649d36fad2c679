import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/dialogs';
import { editOps } from '../../libs/photos/photoOps';
import { useAccount } from '../useAccount';
import { useSave } from '../useSave';

function privateAmong(account, ids) {
  const { tables } = account.state.getState();
  return [...new Set(ids)].filter((id) => tables.photo?.get(id)?.isShared === false);
}

function ask(t, count, context) {
  const words = (part) => t(`share.${part}`, { count, context });
  return confirm({
    title: words('title'),
    message: words('message'),
    action: words('action'),
    cancel: words('cancel'),
  });
}

/** Gives `async (ids)`, which offers to share those photos that are private, and resolves to whether all are shared. */
export default function useAskToShare() {
  const { t } = useTranslation('photos');
  const account = useAccount();
  const save = useSave();

  return async (ids) => {
    const privateIds = privateAmong(account, ids);
    const count = privateIds.length;
    if (!count) return true;
    return (
      (await ask(t, count)) && save(editOps(privateIds, { isShared: true }), { message: t('share.done', { count }) })
    );
  };
}

/**
 * For a form whose `purpose`, 'post' or 'avatar', has the server share its photos once it is sent. Gives `async (ids)`,
 * which asks once about each private photo and shares nothing. It resolves to the private ones, or to null if refused.
 */
export function useConsentToShare(purpose) {
  const { t } = useTranslation('photos');
  const account = useAccount();
  const agreed = useRef(new Set());

  return async (ids) => {
    const privateIds = privateAmong(account, ids);
    const unasked = privateIds.filter((id) => !agreed.current.has(id));
    if (unasked.length && !(await ask(t, unasked.length, purpose))) return null;
    unasked.forEach((id) => agreed.current.add(id));
    return privateIds;
  };
}

/**
 * For a form whose record is public. `consent` offers to share each one as it is picked, and
 * takes it either way. `shareOps(ids)` are to be saved with the form.
 */
export function useShareOnSave() {
  const consent = useConsentToShare();
  const agreedIds = useRef([]);
  return {
    async consent(ids) {
      agreedIds.current.push(...((await consent(ids)) ?? []));
      return true;
    },
    shareOps(ids) {
      const agreed = ids.filter((id) => agreedIds.current.includes(id));
      return editOps(agreed, { isShared: true });
    },
  };
}
