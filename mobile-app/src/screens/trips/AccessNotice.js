import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';

/** Why the app wants location, before it asks; or, after a refusal, what to do about it. */
export default function AccessNotice({ location }) {
  const { t } = useTranslation('trips');
  const { access, isRefused, needsOpenPage, openSettings } = location;
  if (isRefused) {
    return (
      <Banner title={t(`access.${access}.title`)} message={t(`access.${access}.message`)}>
        <Button small kind="plain" label={t('openSettings')} onPress={openSettings} />
      </Banner>
    );
  }
  return (
    <>
      {access === 'undetermined' && (
        <Banner tone="link" icon={MapPin} title={t('access.why.title')} message={t('access.why.message')} />
      )}
      <Banner tone="quiet" icon={Smartphone} message={t(needsOpenPage ? 'start.keepOpen' : 'start.pocket')} />
    </>
  );
}
