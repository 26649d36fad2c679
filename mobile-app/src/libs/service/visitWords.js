import { jobsOf } from '@pahiya/core/maintenance';
import { serviceKm } from '@pahiya/core/reminders';

export const jobNames = (t, service) =>
  jobsOf(service)
    .map((job) => (job === 'other' && service.title) || t([`service:types.${job}`, 'service:types.other']))
    .join(', ');

export const isEstimated = ({ odometerKm, estimatedKm }) => odometerKm == null && estimatedKm != null;

/** "9,600 km" for a reading, "about 9,600 km" for an estimate, or null. */
export function kilometresOf(t, format, service) {
  if (serviceKm(service) === null) return null;
  const km = format.distance(serviceKm(service), 0);
  return isEstimated(service) ? t('visit.about', { km }) : km;
}
