import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from '../../components/toast';
import i18n from '../../i18n';
import { keepTrips } from '../../offline/trips/tripKeeper';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { recordingNotice } from './useTripControls';

const STALLED_MS = 15_000;

/** Runs the trip keeper while signed in, and restarts fixes at launch or on coming back to find them stopped. */
export default function useTripKeeper() {
  const account = useAccount();
  const { recorder } = useServices();

  useEffect(() => {
    // If they cannot start, Trip Live says that no fixes are arriving.
    const revive = () => recorder.revive(recordingNotice()).catch(() => {});
    const onCutShort = (reason) => toast.info(i18n.t(`trips:cutShort.${reason}`), { duration: 8000 });
    const stop = keepTrips({ account, recorder, onOpened: revive, onCutShort });
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active' && Date.now() - recorder.state.getState().heardAt > STALLED_MS) revive();
    });
    return () => {
      stop();
      foreground.remove();
    };
  }, [account, recorder]);
}
