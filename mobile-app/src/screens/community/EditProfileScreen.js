import { profileSchema } from '@pahiya/core/accounts';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import FormField from '../../components/fields/FormField';
import PhotoField from '../../components/photos/PhotoField';
import { useEditPublicProfile } from '../../hooks/community/usePeople';
import { useConsentToShare } from '../../hooks/photos/useAskToShare';
import { useUser } from '../../hooks/useAccount';
import useEntryForm from '../../hooks/useEntryForm';
import { useRecord } from '../../hooks/useRecords';
import NameFields from '../account/NameFields';
import SuspendedBanner from './SuspendedBanner';

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation('community');
  const { displayName, handle, avatarPhotoId } = useUser();
  const editProfile = useEditPublicProfile();
  const consent = useConsentToShare('avatar');

  const form = useEntryForm({
    initial: { displayName, handle, avatarPhotoId: useRecord('photo', avatarPhotoId)?.isShared ? avatarPhotoId : null },
    fields: profileSchema.shape,
    async onSubmit(values, changed) {
      const privateIds = await consent([changed.avatarPhotoId]);
      if (!privateIds) return;
      await editProfile({ ...changed, ...(privateIds.length > 0 && { shareAvatar: true }) });
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('profile.edit')} submitLabel={t('save')}>
      <SuspendedBanner />
      <FormField form={form} name="avatarPhotoId" as={PhotoField} label={t('profile.photo')} consent={consent} />
      <NameFields form={form} />
    </FormScreen>
  );
}
