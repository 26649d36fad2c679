import { useTranslation } from 'react-i18next';
import { choose } from '../../components/dialogs';
import useFormat from '../useFormat';

/**
 * Gives `askSameBill({ name, amountInr, date })` about a saved service or expense that matches the one being added.
 * It resolves to 'same', 'separate', or nothing if the owner backs out.
 */
export default function useSameBillQuestion() {
  const { t } = useTranslation('service');
  const format = useFormat();

  return ({ name, amountInr, date }) =>
    choose({
      title: t('sameBill.title'),
      message: t('sameBill.message', { name, date: format.date(date) }),
      options: [
        { value: 'same', label: t('sameBill.yes'), subtitle: t('sameBill.yesHint', { amount: format.inr(amountInr) }) },
        { value: 'separate', label: t('sameBill.no') },
      ],
    });
}
