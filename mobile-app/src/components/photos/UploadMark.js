import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpload } from '../../hooks/photos/useUploads';
import { space } from '../../theme';
import ProgressBar from '../ProgressBar';
import PhotoMark from './PhotoMark';

/** At the foot of a photo that has not reached the server: waiting, how far it has gone, or failed. */
export default function UploadMark({ id }) {
  const { t } = useTranslation('photos');
  const upload = useUpload(id);
  if (!upload) return null;
  const { progress, hasFailed } = upload;
  return (
    <View style={styles.foot}>
      {progress === undefined ? (
        <View accessible role="img" aria-label={t(hasFailed ? 'upload.markFailed' : 'upload.markWaiting')}>
          <PhotoMark icon={hasFailed ? CloudAlert : CloudUpload} ground={hasFailed ? 'badTint' : 'scrim'} />
        </View>
      ) : (
        <ProgressBar value={progress} label={t('upload.markSending')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm, pointerEvents: 'none' },
});
