import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import printer from '../../services/print';
import { useAccount } from '../useAccount';

/** Has signing out delete the PDFs that were made. */
export function usePrintCleanup() {
  const account = useAccount();
  useEffect(() => account.onClear(() => printer.clear?.()), [account]);
}

/** `print({ html, name })` shares a PDF on phones and prints in the browser; `outcome` says which. */
export default function usePrint() {
  const { t } = useTranslation('service');
  return {
    outcome: printer.outcome,
    print: (page) => printer.print(page).catch(() => toast.error(t('history.failed'))),
  };
}
