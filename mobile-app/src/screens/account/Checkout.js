import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useCheckout } from '../../hooks/account/usePremium';
import useFormat from '../../hooks/useFormat';
import useOnline from '../../hooks/useOnline';

const TONES = { cancelled: 'quiet', nothingToRestore: 'quiet', offline: 'quiet', pending: 'due', unconfirmed: 'due' };

export default function Checkout({ offer }) {
  const { t } = useTranslation('account');
  const { inr } = useFormat();
  const isOnline = useOnline();
  const { notice, running, buy, restore } = useCheckout();
  // Money may already be on its way, so paying a second time is not offered.
  const isPaid = ['pending', 'unconfirmed'].includes(notice);
  const shown = isOnline || isPaid ? notice : 'offline';
  const isBlocked = !isOnline || Boolean(running);

  return (
    <>
      {Boolean(shown) && (
        <Banner tone={TONES[shown] ?? 'bad'} message={t([`premium.notices.${shown}`, 'premium.notices.refused'])} />
      )}
      {offer && !isPaid && (
        <Button
          label={t('premium.buy', { price: inr(offer.priceInr) })}
          busy={running === 'buy'}
          disabled={isBlocked}
          onPress={() => buy(offer.id)}
        />
      )}
      <Button
        kind="link"
        label={t('premium.restore')}
        busy={running === 'restore'}
        disabled={isBlocked}
        onPress={restore}
      />
    </>
  );
}
