import { compareDates, newestFirst } from '@pahiya/core/dates';
import { serviceKm } from '@pahiya/core/reminders';
import { useMemo } from 'react';
import { useLinkedRecords } from '../useRecords';

const latestFirst = (a, b) => compareDates(b.date, a.date) || serviceKm(b) - serviceKm(a) || newestFirst(a, b);

/** A vehicle's workshop visits, the latest first. */
export default function useVisits(vehicleId) {
  const services = useLinkedRecords('maintenanceEvent', 'vehicleId', vehicleId);
  return useMemo(() => [...services].sort(latestFirst), [services]);
}
