import { api } from '../../api/client';
import ActionButton from '../../components/ActionButton';

export default function NameResetButton({ person: { id, handle } }) {
  return (
    <ActionButton
      label="Reset name"
      title={`Reset the name and handle of @${handle}?`}
      message="They become “Rider”, with a numbered handle. They can choose new ones unless they are suspended."
      reasons={['Abusive name', 'Impersonation', 'Advert']}
      run={(reason) => api.post(`/staff/users/${id}/name-reset`, { reason })}
    />
  );
}
