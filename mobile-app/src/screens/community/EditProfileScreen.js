import { profileSchema } from '@pahiya/core/accounts';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import FormField from '../../components/fields/FormField';
import PhotoField from '../../components/photos/PhotoField';
import { useEditPublicProfile } from '../../hooks/community/usePeople';
import { useUser } from '../../hooks/useAccount';
import useEntryForm from '../../hooks/useEntryForm';
import { useRecord } from '../../hooks/useRecords';
import NameFields from '../account/NameFields';

export default function EditProfileScreen({ navigation }) {
  const { t } = useTranslation('community');
  const { displayName, handle, avatarPhotoId } = useUser();
  const editProfile = useEditPublicProfile();

  const form = useEntryForm({
    initial: { displayName, handle, avatarPhotoId: useRecord('photo', avatarPhotoId)?.isShared ? avatarPhotoId : null },
    fields: profileSchema.shape,
    onSubmit: (values, changed) => editProfile(changed).then(() => navigation.goBack()),
  });

  return (
    <FormScreen form={form} title={t('profile.edit')} submitLabel={t('save')}>
      <FormField form={form} name="avatarPhotoId" as={PhotoField} label={t('profile.photo')} mustShare />
      <NameFields form={form} />
    </FormScreen>
  );
}
