import { api } from '../../api/client';
import { useSession } from '../../api/session';
import ActionButton from '../../components/ActionButton';

export default function SuspensionButton({ person: { id, displayName, suspended } }) {
  const label = suspended ? 'Reinstate' : 'Suspend';
  if (useSession().data?.id === id) return null;
  return (
    <ActionButton
      key={label}
      label={`${label} account`}
      title={`${label} ${displayName ?? 'this account'}?`}
      message={
        suspended
          ? 'They can post again, and their photos, vehicles and follows show again.'
          : 'They can still read and use their garage, but cannot post or change their name, and their photos, vehicles and follows are hidden.'
      }
      action={label}
      danger={!suspended}
      reasons={suspended ? ['Appeal accepted'] : ['Repeated spam', 'Abuse', 'Scam']}
      run={(reason) => api.put(`/users/${id}/suspension`, { suspended: !suspended, reason })}
    />
  );
}
