import { api } from '../../api/client';
import ActionButton from '../../components/ActionButton';
import { DECISIONS, REASONS, TARGETS } from './reportWords';

export default function DecisionButton({ item: { targetType, targetId, reasons = [] }, action }) {
  const { label, message, isLenient } = DECISIONS[action];
  const reported = reasons.filter(({ reason }) => reason !== 'other').map(({ reason }) => REASONS[reason]);
  return (
    <ActionButton
      label={label}
      title={action === 'dismiss' ? 'Dismiss these reports?' : `${label} this ${TARGETS[targetType].toLowerCase()}?`}
      message={message}
      danger={action === 'remove'}
      reasons={isLenient ? ['Breaks no rule'] : reported}
      run={(reason) => api.post('/moderation/actions', { targetType, targetId, action, reason })}
    />
  );
}
