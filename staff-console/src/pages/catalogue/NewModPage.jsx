import { useNavigate } from 'react-router';
import { api } from '../../api/client';
import Page from '../../components/Page';
import ModForm from './ModForm';

export default function NewModPage() {
  const navigate = useNavigate();
  return (
    <Page title="Add mod" subtitle="Owners see it as soon as you save. You can add images next.">
      <div className="max-w-3xl">
        <ModForm
          reasons={['New part']}
          save={(fields) => api.post('/staff/mods', fields)}
          onSaved={({ id }) => navigate(`/catalogue/${id}`, { replace: true, state: { isSaved: true } })}
        />
      </div>
    </Page>
  );
}
