import Badge from '../../components/Badge';
import useAgenda from '../../hooks/service/useAgenda';
import useReminderWords from '../../hooks/service/useReminderWords';
import { STATUS_TONES } from './looks';

export default function NextReminderBadge({ vehicle }) {
  const words = useReminderWords();
  const next = useAgenda().find(({ vehicleId }) => vehicleId === vehicle.id);
  return next ? <Badge tone={STATUS_TONES[next.status]} label={words.headline(next)} /> : null;
}
