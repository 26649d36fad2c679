import { localDay } from '@pahiya/core/dates';
import { useTranslation } from 'react-i18next';
import { useUser } from '../useAccount';
import useFormat from '../useFormat';
import { useHasPremium } from './usePremium';

/** One line on where the owner's plan stands. */
export default function usePremiumTerm() {
  const { t } = useTranslation('account');
  const { premiumUntil } = useUser();
  const { fullDate } = useFormat();
  const date = premiumUntil && fullDate(localDay(premiumUntil));
  if (useHasPremium()) return date ? t('premium.until', { date }) : t('premium.noEnd');
  return date && new Date(premiumUntil) <= new Date() ? t('premium.ended', { date }) : t('premium.onFree');
}
