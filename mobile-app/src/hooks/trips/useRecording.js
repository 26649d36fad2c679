import { MINUTE_MS } from '@pahiya/core/dates';
import { elapsedSeconds, OPEN_TRIP_STATUSES, readMeter, standstillSince } from '@pahiya/core/trips';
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

/**
 * A recording's figures, fresh every second. `isSilent` means that no usable fix has come for a while, and
 * `parkedAt` is when a standstill of hours began.
 */
export function useLiveFigures(recording) {
  const { meter, heardAt } = useRecorderState((state) => state);
  const [now, setNow] = useState(Date.now);
  const isActive = recording.status === 'active';
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), isActive ? 1000 : MINUTE_MS);
    return () => clearInterval(timer);
  }, [isActive]);
  return {
    distanceKm: readMeter(meter).distanceKm,
    seconds: elapsedSeconds(recording, meter, now),
    isSilent: isActive && now - heardAt > SILENCE_MS,
    parkedAt: standstillSince(meter, now),
  };
}

/** The owner's trips that have not ended, on any phone. */
export const useOpenTrips = () => useRecords('trip').filter(({ status }) => OPEN_TRIP_STATUSES.includes(status));
