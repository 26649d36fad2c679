import { paymentOps } from '@pahiya/core/repeatingCosts';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../useAccount';
import { useSave } from '../useSave';

/** Gives `changePayment(payment, change)`, as `paymentOps` takes them, which resolves to whether it saved. */
export default function useChangePayment() {
  const { t } = useTranslation('repeatingCosts');
  const account = useAccount();
  const save = useSave();
  return (payment, change) =>
    save(paymentOps(account.state.getState().tables, payment, change), {
      message: t(`changed.${change?.kind ?? 'usual'}`),
    });
}
