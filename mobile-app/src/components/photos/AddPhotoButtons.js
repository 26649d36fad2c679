import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useAddPhotos from '../../hooks/photos/useAddPhotos';
import Button from '../Button';
import ProgressBar from '../ProgressBar';
import Row from '../Row';
import Stack from '../Stack';
import Text from '../Text';

/** Camera and Gallery, side by side. `onAdded(ids)` follows unless the picker was closed. See useAddPhotos for the rest. */
export default function AddPhotoButtons({ onAdded, ...options }) {
  const { t } = useTranslation('photos');
  const { add, progress } = useAddPhotos();
  // Some browsers never say that their picker was closed, so the buttons do not wait for it.
  const from = (place) => () => void add(place, options).then((ids) => ids && onAdded?.(ids));

  if (progress) {
    const words = t('add.progress', { place: progress.done + 1, total: progress.total });
    return (
      <Stack gap="sm" style={styles.progress}>
        <Text variant="strong">{words}</Text>
        <ProgressBar value={(progress.done + 0.5) / progress.total} label={words} />
      </Stack>
    );
  }
  return (
    <Row>
      <Button grow kind="outline" icon={Camera} label={t('add.camera')} onPress={from('camera')} />
      <Button grow icon={ImagePlus} label={t('add.library')} onPress={from('library')} />
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: 52, justifyContent: 'center' } });
