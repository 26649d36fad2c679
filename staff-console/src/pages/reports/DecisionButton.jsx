import { api } from '../../api/client';
import ActionButton from '../../components/ActionButton';
import { DECISIONS, REASONS, TARGETS } from './reportWords';

const UNSHARES = 'Its photos become private, and restoring it will not bring them back.';

export default function DecisionButton({ item: { targetType, targetId, content, reasons = [] }, action }) {
  const { label, title, message, isLenient } = DECISIONS[action];
  const reported = reasons.filter(({ reason }) => reason !== 'other').map(({ reason }) => REASONS[reason]);
  return (
    <ActionButton
      label={label}
      title={title ?? `${label} this ${TARGETS[targetType].toLowerCase()}?`}
      message={action === 'remove' && content.photoIds.length ? `${message} ${UNSHARES}` : message}
      danger={action === 'remove'}
      reasons={isLenient ? ['Breaks no rule'] : reported}
      seen={content?.revision}
      run={(reason, revision) => api.post('/moderation/actions', { targetType, targetId, action, reason, revision })}
    />
  );
}
