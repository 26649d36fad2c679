import { mileageOps } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import i18n from '../../i18n';
import { reportFailure } from '../../i18n/messages';
import { useAccount } from '../useAccount';
import { useSave } from '../useSave';
import { useServices } from '../useServices';

const wordsOf = (key) => ({ title: i18n.t(`trips:${key}.title`), body: i18n.t(`trips:${key}.body`) });

export const recordingNotice = () => ({
  ...wordsOf('notice'),
  stopped: wordsOf('notice.stopped'),
  standstill: wordsOf('notice.standstill'),
});

/** Start, pause, resume and stop. Each resolves to whether it worked, and shows why if not. */
export default function useTripControls() {
  const { t } = useTranslation('trips');
  const { recorder } = useServices();
  const account = useAccount();
  const save = useSave();

  const worked = (attempt) =>
    attempt.then(
      () => true,
      (failure) => (toast.error(reportFailure(t, failure, 'trip')), false),
    );

  const stop = (choice) => worked(recorder.stop(choice));

  async function start(vehicle, { fuelPricePerUnit, mileageKmpl, tourId }) {
    const id = account.newId();
    if (!(await worked(recorder.start({ userId: account.id, tripId: id, notice: recordingNotice() })))) return false;
    const set = {
      vehicleId: vehicle.id,
      fuelType: vehicle.fuelType,
      fuelPricePerUnit,
      tourId,
      mileageKmpl: vehicle.mileageKmpl ?? mileageKmpl,
    };
    const isSaved = await save([{ type: 'trip', id, set }, ...mileageOps(vehicle, mileageKmpl)]);
    if (!isSaved) await stop({ keepShort: false });
    return isSaved;
  }

  /** Ends trips that another phone began. That phone adds their figures when it hears of it. */
  function endElsewhere(trips) {
    const endOf = ({ startedAt }) => new Date(Math.max(Date.now(), Date.parse(startedAt))).toISOString();
    return save(
      trips.map((trip) => ({ type: 'trip', id: trip.id, set: { status: 'completed', endedAt: endOf(trip) } })),
    );
  }

  return {
    start,
    stop,
    endElsewhere,
    pause: () => worked(recorder.pause()),
    resume: () => worked(recorder.resume(recordingNotice())),
  };
}
