import { useEffect } from 'react';
import { toast } from '../../components/toast';
import i18n from '../../i18n';
import { keepTrips } from '../../offline/trips/tripKeeper';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { recordingNotice } from './useTripControls';

const STALLED_MS = 15_000;
const RETRY_MS = 30_000;

/** Runs the trip keeper while signed in, and restarts fixes at launch and for as long as none come. */
export default function useTripKeeper() {
  const account = useAccount();
  const { recorder, foreground } = useServices();

  useEffect(() => {
    // If they cannot start, Trip Live says that no fixes are arriving.
    const revive = () => recorder.revive(recordingNotice()).catch(() => {});
    function welcomeBack() {
      recorder.noteInterruption();
      revive();
    }
    const isStalled = () => Date.now() - recorder.state.getState().heardAt > STALLED_MS;
    const onCutShort = (reason) => toast.info(i18n.t(`trips:cutShort.${reason}`), { duration: 8000 });
    const stop = keepTrips({ account, recorder, onOpened: welcomeBack, onCutShort });
    const stopWatching = foreground.watch((isActive) => {
      if (isActive && isStalled()) welcomeBack();
    });
    // Android starts no foreground service from the background, so a restart there would end the recording.
    const retries = setInterval(() => foreground.isActive() && isStalled() && revive(), RETRY_MS);
    return () => {
      stop();
      clearInterval(retries);
      stopWatching();
    };
  }, [account, recorder, foreground]);
}
