import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FirstPull from '../../components/sync/FirstPull';
import { useIsFirstPull } from '../../hooks/useSyncStatus';

export default function NoAlbums({ onAdd }) {
  const { t } = useTranslation('photos');
  if (useIsFirstPull()) return <FirstPull />;
  return (
    <EmptyState icon={Images} title={t('albums.empty.title')} message={t('albums.empty.message')}>
      <Button icon={Plus} label={t('albums.add')} onPress={onAdd} />
    </EmptyState>
  );
}
