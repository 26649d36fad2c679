import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import SettingsGroup from './SettingsGroup';

const ICONS = {
  Sync: CloudUpload,
  Albums: Images,
  Join: Users,
  Import: FileUp,
  Export: FileDown,
  BlockedPeople: UserRoundX,
  ProblemLog: ScrollText,
};

export default function DataSettings() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <SettingsGroup title={t('settings.data')}>
      {Object.entries(ICONS).map(([screen, icon]) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(`settings.links.${screen}.title`)}
          subtitle={t(`settings.links.${screen}.hint`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </SettingsGroup>
  );
}
