import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';

/** Why the app wants location, before it asks; or, after a refusal, what to do about it. */
export default function AccessNotice({ location }) {
  const { t } = useTranslation('trips');
  const { access, isRefused, openSettings } = location;
  if (isRefused) {
    return (
      <Banner title={t(`access.${access}.title`)} message={t(`access.${access}.message`)}>
        <Button small kind="plain" label={t('openSettings')} onPress={openSettings} />
      </Banner>
    );
  }
  if (access !== 'undetermined') return null;
  return <Banner tone="link" icon={MapPin} title={t('access.why.title')} message={t('access.why.message')} />;
}
