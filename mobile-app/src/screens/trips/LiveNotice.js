import { gapsOf } from '@pahiya/core/trips';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import SquareParking from 'lucide-react-native/icons/square-parking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import useLocationAccess from '../../hooks/trips/useLocationAccess';
import { useRecorderState } from '../../hooks/trips/useRecording';
import useFormat from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import AccessNotice from './AccessNotice';
import GapBanner from './GapBanner';
import { timeAndDay } from './wording';

/** The one thing that most needs saying about a recording, if anything does. `onEndAt(ts)` ends it at an earlier fix. */
export default function LiveNotice({ isSilent, parkedAt, onEndAt }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { recorder } = useServices();
  const { meter, isStorageFull, interruptedAt } = useRecorderState((state) => state);
  const location = useLocationAccess();
  const [gapsSeen, setGapsSeen] = useState(0);
  const [standstillSeen, setStandstillSeen] = useState(null);
  const endThere = (ts) => <Button small kind="outline" label={t('live.endThere')} onPress={() => onEndAt(ts)} />;
  const keepGoing = (onPress) => <Button small kind="plain" label={t('live.notOver')} onPress={onPress} />;

  function dismissInterruption() {
    recorder.dismissInterruption();
    setStandstillSeen(parkedAt);
  }

  if (isStorageFull) return <Banner tone="bad" title={t('live.full.title')} message={t('live.full.message')} />;
  if (interruptedAt) {
    return (
      <Banner
        icon={CirclePause}
        title={t('live.interrupted.title', { time: timeAndDay(format, interruptedAt) })}
        message={t(location.needsOpenPage ? 'live.interrupted.page' : 'live.interrupted.app')}
      >
        {endThere(Math.min(interruptedAt, parkedAt ?? Infinity))}
        {keepGoing(dismissInterruption)}
      </Banner>
    );
  }
  if (parkedAt && parkedAt !== standstillSeen) {
    return (
      <Banner
        icon={SquareParking}
        title={t('notice.standstill.title')}
        message={t('live.standstill', { time: timeAndDay(format, parkedAt) })}
      >
        {endThere(parkedAt)}
        {keepGoing(() => setStandstillSeen(parkedAt))}
      </Banner>
    );
  }
  if (isSilent && location.isRefused) return <AccessNotice location={location} />;
  if (isSilent)
    return <Banner icon={SatelliteDish} title={t('live.silent.title')} message={t('live.silent.message')} />;
  const gaps = gapsOf(meter);
  return <GapBanner gaps={gaps.slice(gapsSeen)} onDismiss={() => setGapsSeen(gaps.length)} />;
}
