import { profileSchema } from '@pahiya/core/accounts';
import { placeIn } from '@pahiya/core/regions';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import { toast } from '../../components/toast';
import { useUser } from '../../hooks/useAccount';
import useEntryForm from '../../hooks/useEntryForm';
import { useUpdateProfile } from '../../hooks/useProfile';
import PlaceFields from './PlaceFields';

export default function CityScreen({ navigation }) {
  const { t, i18n } = useTranslation('account');
  const user = useUser();
  const updateProfile = useUpdateProfile();

  const form = useEntryForm({
    initial: placeIn(i18n.language, user),
    fields: profileSchema.shape,
    async onSubmit(place) {
      await updateProfile(place);
      toast.success(t('saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('settings.city')} submitLabel={t('save')}>
      <PlaceFields form={form} />
    </FormScreen>
  );
}
