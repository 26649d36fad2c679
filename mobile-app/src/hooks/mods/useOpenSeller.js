import { useTranslation } from 'react-i18next';
import { sellerHost } from '@pahiya/core/mods';
import { toast } from '../../components/toast';
import { useServices } from '../useServices';

/** Opens a seller's link in the browser. Whatever the server sent, only an https link is ever opened. */
export default function useOpenSeller() {
  const { t } = useTranslation('mods');
  const { openInBrowser } = useServices();
  const refuse = () => toast.error(t('sellers.notOpened'));
  return (url) => (sellerHost(url) ? openInBrowser(url).catch(refuse) : refuse());
}
