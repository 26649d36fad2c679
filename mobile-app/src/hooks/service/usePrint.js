import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';

/** Has signing out delete the PDFs that were made. */
export function usePrintCleanup() {
  const account = useAccount();
  const { printer } = useServices();
  useEffect(() => account.onClear(() => printer.clear?.()), [account, printer]);
}

/** `print({ html, name })` shares a PDF on phones and prints in the browser; `outcome` says which. */
export default function usePrint() {
  const { t } = useTranslation('service');
  const { printer } = useServices();
  return {
    outcome: printer.outcome,
    print: (page) => printer.print(page).catch(() => toast.error(t('history.failed'))),
  };
}
