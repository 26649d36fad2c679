import { gapsOf } from '@pahiya/core/trips';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import useLocationAccess from '../../hooks/trips/useLocationAccess';
import { useRecorderState } from '../../hooks/trips/useRecording';
import AccessNotice from './AccessNotice';
import GapBanner from './GapBanner';

/** The one thing that most needs saying about a recording, if anything does. */
export default function LiveNotice({ isSilent }) {
  const { t } = useTranslation('trips');
  const { meter, isStorageFull } = useRecorderState((state) => state);
  const location = useLocationAccess();
  const [gapsSeen, setGapsSeen] = useState(0);
  if (isStorageFull) return <Banner tone="bad" title={t('live.full.title')} message={t('live.full.message')} />;
  if (isSilent && location.isRefused) return <AccessNotice location={location} />;
  if (isSilent)
    return <Banner icon={SatelliteDish} title={t('live.silent.title')} message={t('live.silent.message')} />;
  const gaps = gapsOf(meter);
  return <GapBanner gaps={gaps.slice(gapsSeen)} onDismiss={() => setGapsSeen(gaps.length)} />;
}
