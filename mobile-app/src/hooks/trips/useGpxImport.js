import { MAX_GPX_BYTES, readGpx, tripFromGpx, twinOf } from '@pahiya/core/gpx';
import { readingMoment } from '@pahiya/core/odometer';
import { recordsOf } from '@pahiya/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { reportFailure } from '../../i18n/messages';
import { trackStore } from '../../offline/trips/trackStore';
import { useAccount } from '../useAccount';
import { useSave } from '../useSave';
import { useServices } from '../useServices';
import useToday from '../useToday';

const LONGEST_STILL_MS = 100;

/**
 * The chosen `file` is null, `{ problem }`, or `{ gpx, trip, points, places }` with the `twin` that it repeats, if any.
 * While a long one is read, `progress` runs from 0 to 1.
 */
export default function useGpxImport() {
  const { t } = useTranslation('trips');
  const account = useAccount();
  const { pickFile } = useServices();
  const save = useSave();
  const today = useToday();
  const [file, setFile] = useState(null);
  const [progress, setProgress] = useState(null);
  const sayFailed = (failure) => void toast.error(reportFailure(t, failure, 'trip'));

  /** Gives the `onProgress` of a step that is half of the work, which pauses now and then for the screen to draw. */
  function showHalfFrom(start) {
    let drawnAt = performance.now();
    return async (share) => {
      if (performance.now() - drawnAt < LONGEST_STILL_MS) return;
      setProgress(start + share / 2);
      await new Promise((resolve) => setTimeout(resolve));
      drawnAt = performance.now();
    };
  }

  const tripOn = (gpx, date) =>
    tripFromGpx(gpx, {
      untimedAt: readingMoment(date, new Date().toISOString(), today),
      placeName: t('places.pin'),
      onProgress: showHalfFrom(0.5),
    });

  async function storePoints(tripId, points) {
    await trackStore(account.storage).cache(tripId, points).catch(sayFailed);
    account.sync();
  }

  async function read({ size, text }) {
    if (size > MAX_GPX_BYTES) return { problem: 'tooBig' };
    const gpx = await text().then(
      (xml) => readGpx(xml, showHalfFrom(0)),
      () => ({ problem: 'notGpx' }),
    );
    const found = gpx.problem ? gpx : await tripOn(gpx, today);
    if (found.problem) return found;
    const twin = twinOf(found.trip, recordsOf(account.state.getState().tables.trip));
    // Mends an import that was cut short between its record and its points.
    if (
      twin?.importKey === found.trip.importKey &&
      !twin.storedPoints &&
      !(await trackStore(account.storage).isWhole(twin.id))
    ) {
      await storePoints(twin.id, found.points);
    }
    return { ...found, gpx, twin };
  }

  return {
    file,
    progress,

    async choose() {
      const chosen = await pickFile(read).catch(sayFailed);
      setProgress(null);
      if (chosen) setFile(chosen);
    },

    /** Saves the file as a trip with these further fields, and resolves to its id, or to null if that failed. */
    async saveTrip({ date, ...fields }) {
      const { trip, points, places } = file.trip.isUntimed ? await tripOn(file.gpx, date) : file;
      const id = account.newId();
      // The record goes first, since a sync sweeps away points that have no trip.
      if (!(await save([{ type: 'trip', id, set: { ...trip, ...fields } }]))) return null;
      if (places.length)
        await save(places.map((place) => ({ type: 'savedPlace', id: account.newId(), set: { ...place, tripId: id } })));
      await storePoints(id, points);
      return id;
    },
  };
}
