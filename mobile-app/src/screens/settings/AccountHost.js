import { useFinishPurchases } from '../../hooks/account/usePremium';
import { useKeptStorage, useUpdateOffer } from '../../hooks/account/useWebApp';

export default function AccountHost() {
  useFinishPurchases();
  useUpdateOffer();
  useKeptStorage();
  return null;
}
