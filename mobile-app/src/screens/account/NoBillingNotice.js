import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import RowCard from '../../components/RowCard';
import { useServerSetup } from '../../hooks/useSignIn';
import ContactRow from './ContactRow';

export default function NoBillingNotice() {
  const { t } = useTranslation('account');
  const setup = useServerSetup();
  return (
    <>
      <Banner tone="link" title={t('premium.noBilling.title')} message={t('premium.noBilling.message')} />
      {Boolean(setup?.grievanceContact) && (
        <RowCard>
          <ContactRow title={setup.operatorName ?? t('settings.contact')} contact={setup.grievanceContact} />
        </RowCard>
      )}
    </>
  );
}
