import { useNavigation } from '@react-navigation/native';
import Braces from 'lucide-react-native/icons/braces';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import Sheet from 'lucide-react-native/icons/sheet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useHasPremium } from '../../hooks/account/usePremium';
import useExport from '../../hooks/transfer/useExport';
import useOnline from '../../hooks/useOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { failureMessage } from '../../i18n/messages';
import ExportCard from './ExportCard';

const CONTENTS = Object.entries({ sheets: Sheet, routes: Route, photos: Images, json: Braces });

export default function ExportScreen() {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const isOnline = useOnline();
  const isPremium = useHasPremium();
  const { unsent, isSyncing } = useSyncStatus();
  const exporting = useExport();
  const isIdle = exporting.step === 'idle';
  const isIncomplete = isIdle ? unsent > 0 && isOnline && !isSyncing : exporting.file?.isIncomplete;

  const action = isPremium ? (
    <Button icon={Download} label={t('export.start')} disabled={!isOnline} onPress={exporting.start} />
  ) : (
    <Button
      icon={Crown}
      label={t('export.seePremium')}
      onPress={() => navigation.navigate('Premium', { limit: 'export', next: 'Export' })}
    />
  );

  return (
    <Screen title={t('export.title')} footer={isIdle ? action : null}>
      {isIdle ? <Text color="quiet">{t('export.about')}</Text> : <ExportCard exporting={exporting} />}
      {isPremium && exporting.failure && <Banner tone="bad" message={failureMessage(t, exporting.failure)} />}
      {!isPremium && <Banner tone="link" icon={Crown} message={t('export.needsPremium')} />}
      {isPremium && isIdle && !isOnline && !exporting.failure && (
        <Banner tone="quiet" icon={WifiOff} title={t('offline.title')} message={t('offline.message')} />
      )}
      {isPremium && isIncomplete && (
        <Banner message={t(isIdle ? 'export.unsent' : 'export.wasUnsent')}>
          <Button small kind="outline" label={t('export.seeUnsent')} onPress={() => navigation.navigate('Sync')} />
        </Banner>
      )}
      <RowCard>
        {CONTENTS.map(([part, icon]) => (
          <ListRow key={part} icon={icon} title={t(`export.${part}.title`)} subtitle={t(`export.${part}.about`)} />
        ))}
      </RowCard>
      <Text variant="small" color="quiet">
        {t('export.private')}
      </Text>
    </Screen>
  );
}
