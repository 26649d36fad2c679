import { LANGUAGE_NAMES } from '@pahiya/core/languages';
import { placeIn } from '@pahiya/core/regions';
import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import ListRow from '../../components/ListRow';
import EmailRemindersRow from '../../components/account/EmailRemindersRow';
import { useUser } from '../../hooks/useAccount';
import { useIsLanguageLate } from '../../hooks/useLanguage';
import ChoiceRow from './ChoiceRow';
import NotificationsRow from './NotificationsRow';
import SettingsGroup from './SettingsGroup';

export default function PreferenceSettings() {
  const { t, i18n } = useTranslation('account');
  const navigation = useNavigation();
  const { city, state } = placeIn(i18n.language, useUser());
  const isLanguageLate = useIsLanguageLate();
  const device = t('settings.device');

  return (
    <SettingsGroup title={t('settings.preferences')}>
      <ChoiceRow
        name="language"
        icon={Languages}
        title={t('settings.language')}
        labels={{ ...LANGUAGE_NAMES, device }}
      />
      {isLanguageLate && <Banner message={t('languageMissing')} />}
      <ChoiceRow
        name="theme"
        icon={SunMoon}
        title={t('settings.theme')}
        labels={{ light: t('settings.light'), dark: t('settings.dark'), device }}
      />
      <ChoiceRow
        name="units"
        icon={Ruler}
        title={t('settings.units')}
        message={t('settings.unitsHint')}
        labels={{ km: t('settings.km'), mi: t('settings.mi'), device }}
      />
      <ListRow
        icon={MapPin}
        title={t('settings.city')}
        subtitle={[city, state].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('City')}
      />
      <NotificationsRow />
      <EmailRemindersRow />
    </SettingsGroup>
  );
}
