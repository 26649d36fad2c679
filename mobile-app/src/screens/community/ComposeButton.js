import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import { useUser } from '../../hooks/useAccount';

export default function ComposeButton({ communityId }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  if (useUser().suspended) return null;
  return (
    <FloatingButton
      icon={Pencil}
      label={t('compose.title')}
      onPress={() => navigation.navigate('Compose', communityId && { communityId })}
    />
  );
}
