import { SHORTEST_TRIP_KM } from '@pahiya/core/trips';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import useLocationAccess from '../../hooks/trips/useLocationAccess';
import useFormat from '../../hooks/useFormat';

/** The longest time for which a trip got no fixes. Android phones often cause that by stopping the app. */
export default function GapBanner({ gaps, onDismiss }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { openBatterySettings } = useLocationAccess();
  if (!gaps.length) return null;
  const longest = gaps.reduce((a, b) => (b.seconds > a.seconds ? b : a));
  const km = gaps.reduce((total, { metres }) => total + metres, 0) / 1000;
  const sentences = [
    gaps.length > 1 && t('gap.others', { count: gaps.length - 1 }),
    km < SHORTEST_TRIP_KM ? t('gap.still') : t('gap.moved', { distance: format.distance(km) }),
    openBatterySettings && t('gap.battery'),
  ];
  return (
    <Banner
      icon={SatelliteDish}
      title={t('gap.title', { duration: format.duration(longest.seconds), time: format.time(longest.ts) })}
      message={sentences.filter(Boolean).join(' ')}
    >
      {openBatterySettings && <Button small kind="plain" label={t('gap.settings')} onPress={openBatterySettings} />}
      {onDismiss && <Button small kind="plain" label={t('gap.dismiss')} onPress={onDismiss} />}
    </Banner>
  );
}
