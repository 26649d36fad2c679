import useErasedAccounts from '../../hooks/account/useErasedAccounts';
import { useFinishPurchases } from '../../hooks/account/usePremium';
import { useKeptStorage, useUpdateOffer } from '../../hooks/account/useWebApp';
import useRereadAfterSharing from '../../hooks/community/useRereadAfterSharing';

export default function AccountHost() {
  useFinishPurchases();
  useUpdateOffer();
  useKeptStorage();
  useRereadAfterSharing();
  useErasedAccounts();
  return null;
}
