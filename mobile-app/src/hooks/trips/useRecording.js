import { elapsedSeconds, OPEN_TRIP_STATUSES, readMeter } from '@pahiya/core/trips';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../useAccount';
import { useRecords } from '../useRecords';
import { useServices } from '../useServices';

const SILENCE_MS = 30_000;

export const useRecorderState = (select) => useStore(useServices().recorder.state, select);

/** The trip that this device is recording: `{ tripId, status }`, null if none, or undefined until that is known. */
export function useRecording() {
  const { id } = useAccount();
  return useRecorderState(({ userId, recording }) => (userId === id ? recording : undefined));
}

/** A recording's figures, fresh every second. `isSilent` means that no usable fix has come for a while. */
export function useLiveFigures(recording) {
  const { meter, heardAt } = useRecorderState((state) => state);
  const [now, setNow] = useState(Date.now);
  const isActive = recording.status === 'active';
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isActive]);
  return {
    distanceKm: readMeter(meter).distanceKm,
    seconds: elapsedSeconds(recording, meter, now),
    isSilent: isActive && now - heardAt > SILENCE_MS,
  };
}

/** The owner's trips that have not ended, on any phone. */
export const useOpenTrips = () => useRecords('trip').filter(({ status }) => OPEN_TRIP_STATUSES.includes(status));
