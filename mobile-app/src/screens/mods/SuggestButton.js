import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';

export default function SuggestButton({ vehicle, part, kind }) {
  const { t } = useTranslation('mods');
  const navigation = useNavigation();
  const open = () =>
    navigation.navigate('ModSuggestionForm', { ...(vehicle && { vehicleId: vehicle.id }), ...(part && { part }) });
  return <Button kind={kind} icon={Plus} label={t('suggest.title')} onPress={open} />;
}
