import { localDay } from '@pahiya/core/dates';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import SwitchField from '../../components/fields/SwitchField';
import UploadBanner from '../../components/photos/UploadBanner';
import usePhotoActions from '../../hooks/photos/usePhotoActions';
import { usePhotosStillVisible } from '../../hooks/photos/usePhotos';
import { useAccountState } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';

/** Under one's own photo in the viewer: when it was added, where it shows, and who can see it. */
export default function PhotoDetails({ photo }) {
  const { t } = useTranslation('photos');
  const format = useFormat();
  const { placesOf, setShared } = usePhotoActions();
  const places = placesOf([photo.id]);
  const isUnsent = useAccountState(({ changes }) =>
    changes.some(({ ops }) => ops.some(({ id, set }) => id === photo.id && set?.isShared)),
  );
  const sharing = isUnsent || !photo.blobUrl ? t('notYet.public') : t('share.isOn');
  const privacy = usePhotosStillVisible().has(photo.id) ? t('notYet.private') : t('share.isOff');
  return (
    <>
      <UploadBanner id={photo.id} />
      <Text variant="small" color="quiet" align="center">
        {[format.day(localDay(photo.createdAt)), places && t('viewer.usedIn', { places })].filter(Boolean).join(' · ')}
      </Text>
      <SwitchField
        icon={photo.isShared ? Users : Lock}
        label={t('share.toggle')}
        hint={photo.isShared ? sharing : privacy}
        value={photo.isShared}
        onChange={(isShared) => setShared([photo.id], isShared)}
      />
    </>
  );
}
