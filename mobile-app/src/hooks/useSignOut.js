import { OPEN_TRIP_STATUSES } from '@pahiya/core/trips';
import { vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { toast } from '../components/toast';
import { confirm } from '../components/dialogs';
import { reportFailure, unsentWords } from '../i18n/messages';
import { useAccount } from './useAccount';
import useFormat from './useFormat';
import { useServices } from './useServices';

const SIGNAL_WAIT_MS = 4000;
const BACKUP_WAIT_MS = 15_000;

/** Resolves once a store's state passes a test, or the time has run out. */
const waitFor = (store, isReached, ms) =>
  new Promise((resolve) => {
    function finish() {
      unsubscribe();
      clearTimeout(timer);
      resolve();
    }
    const unsubscribe = store.subscribe((state) => isReached(state) && finish());
    const timer = setTimeout(finish, isReached(store.getState()) ? 0 : ms);
  });

/**
 * Gives `signOut({ first })`. It offers to end a running trip, warns about anything unsent or having no signal, runs
 * `first` (such as ending every session), then clears the account from this device.
 */
export default function useSignOut() {
  const { t } = useTranslation('garage');
  const format = useFormat();
  const { session, recorder } = useServices();
  const account = useAccount();

  /** Gives whether to go on. */
  async function endRunningTrip() {
    if (recorder.state.getState().userId !== account.id) await recorder.open(account.id);
    const { tables } = account.state.getState();
    const trip = tables.trip?.get(recorder.state.getState().recording?.tripId);
    if (!trip) return true;
    const facts = { vehicle: vehicleName(tables.vehicle.get(trip.vehicleId)), when: format.ago(trip.startedAt) };
    const words = (part) => t(`signOut.trip.${part}`, facts);
    if (!(await confirm({ title: words('title'), message: words('message'), action: words('action') }))) return false;
    await recorder.stop({ keepShort: true });
    const isSettled = (state) =>
      !OPEN_TRIP_STATUSES.includes(state.tables.trip.get(trip.id)?.status) && (state.failure || !unsentWords(t, state));
    await waitFor(account.state, isSettled, BACKUP_WAIT_MS);
    return true;
  }

  const hasSignal = () =>
    session.publicApi.get('/health', undefined, { timeout: SIGNAL_WAIT_MS }).then(
      () => true,
      () => false,
    );

  function acceptRisks({ isOffline }) {
    const unsent = unsentWords(t, account.state.getState());
    if (!unsent && !isOffline) return true;
    return confirm({
      title: t(unsent ? 'signOut.title' : 'signOut.offline.title'),
      message: [unsent && t('signOut.unsent', { unsent }), isOffline && t('signOut.offline.message')]
        .filter(Boolean)
        .join(' '),
      action: t('signOut.anyway'),
      danger: true,
    });
  }

  return async ({ first } = {}) => {
    try {
      if (!(await endRunningTrip())) return;
      // With no signal `first` fails, and that stops the sign-out.
      if (!(await acceptRisks({ isOffline: !first && !(await hasSignal()) }))) return;
      await first?.();
      await account.clear().finally(session.signOut);
      // The address would otherwise open this screen for whoever signs in next.
      if (Platform.OS === 'web') globalThis.history.replaceState(null, '', '/app/');
    } catch (failure) {
      toast.error(reportFailure(t, failure, 'signOut'));
    }
  };
}
