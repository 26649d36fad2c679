import { useParams } from 'react-router';
import { api } from '../../api/client';
import { useRead } from '../../api/queries';
import ActionButton from '../../components/ActionButton';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import History from '../log/History';
import ModForm from './ModForm';
import ModImages from './ModImages';

const RETIRE = {
  label: 'Retire',
  title: 'Retire this mod?',
  danger: true,
  message: 'It leaves the Mods tab. Wishlists and build logs keep it, marked as no longer listed.',
  reasons: ['No longer sold', 'Duplicate'],
};
const RELIST = { label: 'List again', title: 'List this mod again?', reasons: ['Back on sale'] };

export default function EditModPage() {
  const path = `/staff/mods/${encodeURIComponent(useParams().id)}`;
  return (
    <QueryState query={useRead(path)}>
      {(mod) => (
        <Page
          key={mod.id}
          title={mod.name}
          subtitle={mod.active ? 'Listed in the app.' : 'Retired: owners no longer find it in the Mods tab.'}
          actions={
            <ActionButton
              key={mod.active}
              {...(mod.active ? RETIRE : RELIST)}
              run={(reason) => api.put(`${path}/listing`, { active: !mod.active, reason })}
            />
          }
        >
          <div className="grid items-start gap-4 xl:grid-cols-[minmax(0,2fr)_minmax(0,1fr)]">
            <ModForm mod={mod} reasons={['Price update', 'Correction']} save={(fields) => api.put(path, fields)} />
            <div className="flex min-w-0 flex-col gap-4">
              <ModImages path={path} imageUrls={mod.imageUrls} />
              <History targetId={mod.id} />
            </div>
          </div>
        </Page>
      )}
    </QueryState>
  );
}
