import { usesOf } from '@pahiya/core/photos';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';
import Text from '../../components/Text';
import UploadBanner from '../../components/photos/UploadBanner';
import { usePhotosStillVisible } from '../../hooks/photos/usePhotos';
import { useAccountState, useUser } from '../../hooks/useAccount';
import useOnline from '../../hooks/useOnline';
import { useTables } from '../../hooks/useRecords';

/** Above an album's grid: what it holds, how its uploads stand, and ways to select many photos at once. */
export default function AlbumSummary({ albumId, photos, isSelecting, onSelect }) {
  const { t } = useTranslation('photos');
  const tables = useTables();
  const user = useUser();
  const isOnline = useOnline();
  const isSending = useAccountState(({ failure }) => !failure) && isOnline;
  const isLoose = albumId === 'loose';
  // A shared photo may be in a post, which this device cannot tell.
  const unused = isLoose ? photos.filter(({ id, isShared }) => !isShared && !usesOf(tables, user, id).length) : [];
  const shared = photos.filter(({ isShared }) => isShared).length;
  const stillVisibleIds = usePhotosStillVisible();
  const stillVisible = photos.filter(({ id }) => stillVisibleIds.has(id)).length;
  const privacy = shared ? t('album.shared', { shared }) : !stillVisible && t('album.private');

  return (
    <>
      {isLoose && <Text color="quiet">{t('collections.loose.about')}</Text>}
      {unused.length > 0 && (
        <Button
          small
          kind="outline"
          label={t('select.unused', { count: unused.length })}
          onPress={() => onSelect(unused)}
        />
      )}
      <UploadBanner failuresOnly={isOnline} />
      {stillVisible > 0 && !isSending && <Banner message={t('share.stillVisible', { count: stillVisible })} />}
      <Row between>
        <Text color="quiet">{[t('count', { count: photos.length }), privacy].filter(Boolean).join(' · ')}</Text>
        <Button
          kind="link"
          label={t(isSelecting ? 'select.all' : 'select.start')}
          onPress={() => onSelect(isSelecting ? photos : [])}
        />
      </Row>
    </>
  );
}
