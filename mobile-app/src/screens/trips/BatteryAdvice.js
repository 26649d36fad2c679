import { useQuery } from '@tanstack/react-query';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useServices } from '../../hooks/useServices';

/** Shown until this phone has recorded a trip, since an app that Android has killed gets no more fixes. */
export default function BatteryAdvice({ onOpenSettings }) {
  const { t } = useTranslation('trips');
  const { recorder } = useServices();
  const { data: isFirstTrip } = useQuery({ queryKey: ['firstTrip'], queryFn: recorder.isFirstTrip, gcTime: 0 });
  if (!isFirstTrip) return null;
  return (
    <Banner icon={BatteryWarning} title={t('start.battery.title')} message={t('start.battery.message')}>
      <Button small kind="plain" label={t('gap.settings')} onPress={onOpenSettings} />
    </Banner>
  );
}
