import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useHasPremium, useOffers } from '../../hooks/account/usePremium';
import { useRefreshProfile } from '../../hooks/useProfile';
import Checkout from './Checkout';
import NoBillingNotice from './NoBillingNotice';
import OfferList from './OfferList';
import PlanComparison from './PlanComparison';
import PremiumHero from './PremiumHero';

/** Once premium arrives, takes an owner whom a limit stopped back to what they were doing. */
function useReturnAfterUpgrade(navigation, { limit, next }, isPremium) {
  const [cameAsFree] = useState(!isPremium);
  const isDone = useIsFocused() && cameAsFree && isPremium && Boolean(limit);
  useEffect(() => {
    if (!isDone) return;
    if (navigation.getState().routeNames.includes(next)) navigation.popTo(next, undefined, { merge: true });
    else navigation.goBack();
  }, [isDone, navigation, next]);
}

export default function PremiumScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('account');
  const isPremium = useHasPremium();
  const offers = useOffers();
  const [chosenId, setChosenId] = useState(null);
  const offer = offers?.data?.find(({ id }) => id === chosenId) ?? offers?.data?.[0];
  const isOnSale = Boolean(offers) && offers.data?.length !== 0;
  useReturnAfterUpgrade(navigation, params, isPremium);

  // Staff may have granted premium a moment ago.
  const refreshProfile = useRefreshProfile();
  useEffect(() => void refreshProfile(), [refreshProfile]);

  return (
    <Screen title={t('premium.title')} footer={!isPremium && offers && <Checkout offer={offer} />}>
      <PremiumHero limit={params.limit} />
      {!isPremium &&
        (isOnSale ? <OfferList query={offers} chosen={offer} onChoose={setChosenId} /> : <NoBillingNotice />)}
      <PlanComparison />
      <Text variant="small" color="quiet">
        {t('premium.afterwards')}
      </Text>
    </Screen>
  );
}
