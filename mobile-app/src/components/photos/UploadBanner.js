import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useUploads } from '../../hooks/photos/useUploads';
import Banner from '../Banner';
import Button from '../Button';

/** Photos that failed to upload, with the reason and a retry; or else how many are waiting. `id` narrows it to one. */
export default function UploadBanner({ id, failuresOnly = Boolean(id) }) {
  const { t } = useTranslation('photos');
  const { unsent, failed, retry } = useUploads();
  const codes = [...failed].filter(([photoId]) => !id || photoId === id).map(([, code]) => code);

  if (codes.length) {
    const reasons = new Set(codes.map((code) => t([`upload.reasons.${code}`, 'upload.reasons.other'])));
    return (
      <Banner tone="bad" title={t('upload.failed', { count: codes.length })} message={[...reasons].join(' ')}>
        <Button small kind="danger" label={t('tryAgain')} onPress={retry} />
      </Banner>
    );
  }
  if (!unsent || failuresOnly) return null;
  return <Banner tone="quiet" icon={CloudUpload} message={t('upload.waiting', { count: unsent })} />;
}
