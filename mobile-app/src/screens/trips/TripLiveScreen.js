import { SHORTEST_TRIP_KM } from '@pahiya/core/trips';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { choose, confirm } from '../../components/dialogs';
import EmptyState from '../../components/EmptyState';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import { useRecording } from '../../hooks/trips/useRecording';
import useTripControls from '../../hooks/trips/useTripControls';
import useFormat from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { Scheme } from '../../theme';
import LiveTrip from './LiveTrip';

export default function TripLiveScreen({ navigation }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const controls = useTripControls();
  const recording = useRecording();
  const trip = useRecord('trip', recording?.tripId);
  const [isEnding, setEnding] = useState(false);

  /** Resolves to whether to keep the trip, or to undefined to go on with it. */
  async function askToEnd(distanceKm) {
    const cancel = t('stop.cancel');
    if (distanceKm >= SHORTEST_TRIP_KM) {
      return (
        (await confirm({ title: t('stop.title'), message: t('stop.message'), action: t('stop.action'), cancel })) ||
        undefined
      );
    }
    return choose({
      title: t('stop.short', { distance: format.distance(SHORTEST_TRIP_KM, 2) }),
      cancel,
      options: [
        { value: false, label: t('stop.discard'), icon: Trash, danger: true },
        { value: true, label: t('stop.keep'), icon: Route },
      ],
    });
  }

  async function stop(distanceKm) {
    const keepShort = await askToEnd(distanceKm);
    if (keepShort !== undefined) await end({ keepShort });
  }

  async function end({ keepShort, untilTs }) {
    setEnding(true);
    if (!(await controls.stop({ keepShort, untilTs }))) setEnding(false);
    else if (keepShort) navigation.replace('TripSummary', { id: trip.id });
    else navigation.goBack();
  }

  if (isEnding || recording === undefined) return <Loading />;
  if (trip) {
    return (
      <Scheme value="dark">
        <LiveTrip
          trip={trip}
          recording={recording}
          onStop={stop}
          onEndAt={(untilTs) => end({ keepShort: true, untilTs })}
        />
      </Scheme>
    );
  }
  return (
    <Screen title={t('tabs.Trips')}>
      <EmptyState icon={Route} title={t('live.none.title')} message={t('live.none.message')}>
        <Button icon={Navigation} label={t('start.action')} onPress={() => navigation.replace('TripStart')} />
      </EmptyState>
    </Screen>
  );
}
