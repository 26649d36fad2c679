import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { useUpdate, useWebApp } from '../../hooks/account/useWebApp';

/** The offers to update and to install, which only a browser has. */
export default function WebAppSettings() {
  const { t } = useTranslation('account');
  const { isInTab, install } = useWebApp();
  const update = useUpdate();
  if (!update && !isInTab) return null;

  return (
    <RowCard>
      {update && (
        <ListRow
          icon={RefreshCw}
          tone="good"
          title={t('webApp.updateNow')}
          subtitle={t('webApp.updateHint')}
          onPress={update}
        />
      )}
      {isInTab && (
        <ListRow
          icon={Smartphone}
          title={t('webApp.install')}
          subtitle={install ? t('webApp.installHint') : t('webApp.installByHand')}
          {...(install && { onPress: install })}
        />
      )}
    </RowCard>
  );
}
