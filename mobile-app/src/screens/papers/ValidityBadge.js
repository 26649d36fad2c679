import { daysBetween } from '@pahiya/core/dates';
import { urgencyOf } from '@pahiya/core/reminders';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import useToday from '../../hooks/useToday';
import { STATUS_TONES } from '../service/looks';

/** Whether a Paper is valid: a snooze never makes it look so. `whenCalm` takes its place while nothing is due. */
export default function ValidityBadge({ paper: { validUntil, isPast }, whenCalm }) {
  const { t } = useTranslation('service');
  const today = useToday();
  if (isPast) return <Badge tone="quiet" label={t('papers:replaced')} />;
  const daysLeft = validUntil ? daysBetween(today, validUntil) : Infinity;
  const urgency = urgencyOf({ daysLeft });
  if (!validUntil || (whenCalm && urgency === 'upcoming')) return whenCalm;
  const label = daysLeft === 0 ? t('papers.lastDay') : t(`papers.${urgency}`, { count: daysLeft });
  return <Badge tone={STATUS_TONES[urgency]} label={label} />;
}
