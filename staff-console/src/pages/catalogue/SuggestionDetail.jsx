import { sellerHost } from '@pahiya/core/mods';
import { useMemo, useState } from 'react';
import { api } from '../../api/client';
import { useRead } from '../../api/queries';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import Facts from '../../components/Facts';
import PersonLink from '../../components/PersonLink';
import SearchField from '../../components/SearchField';
import TextLink from '../../components/TextLink';
import ModForm from './ModForm';

const APPROVAL = {
  label: 'Approve and list',
  title: 'List this part?',
  message: 'Owners see it at once, and the one who suggested it is told. You can add images in the catalogue.',
  action: 'Approve',
};

const modOf = ({ name, category, description, priceInr, fits, url }) => ({
  name,
  category,
  description: description ?? '',
  priceMinInr: priceInr,
  fits,
  sellerLinks: url ? [{ seller: sellerHost(url), url }] : [],
});

function ListedAlready({ name, path }) {
  const [q, setQ] = useState(name.slice(0, 80));
  const mods = useRead('/staff/mods', { q, active: true, limit: 3 }).data?.items;
  return (
    <>
      <SearchField
        label="Is it listed already?"
        hint={mods?.length === 0 && 'No listed mod has all these words.'}
        value={q}
        onSearch={setQ}
      />
      {mods?.map((mod) => (
        <div key={mod.id} className="flex items-center justify-between gap-3">
          <TextLink to={`/catalogue/${mod.id}`}>{mod.name}</TextLink>
          <ActionButton
            label="Same part"
            title={`Approve it as ${mod.name}?`}
            action="Approve"
            message="The catalogue stays as it is, and the owner is led to this mod."
            reasons={['Already listed']}
            run={(reason) => api.post(`${path}/match`, { modId: mod.id, reason })}
          />
        </div>
      ))}
    </>
  );
}

export default function SuggestionDetail({ suggestion }) {
  const { id, name, user, url, buildEntryId } = suggestion;
  const path = `/staff/mod-suggestions/${id}`;
  const mod = useMemo(() => modOf(suggestion), [suggestion]);
  const decline = (
    <ActionButton
      danger
      label="Decline"
      title="Decline this suggestion?"
      message="The owner is told, and reads your reason."
      reasons={['Not enough detail', 'The link does not show this part', 'Not safe for the road']}
      run={(reason) => api.post(`${path}/decline`, { reason })}
    />
  );
  const link = url && (
    <TextLink to={url} target="_blank" rel="noreferrer">
      {sellerHost(url)}
    </TextLink>
  );

  return (
    <>
      <Card title={name} actions={decline}>
        <Facts
          facts={{
            'Suggested by': <PersonLink person={user} />,
            From: buildEntryId && 'Their build log',
            'Their link': link,
          }}
        />
        <ListedAlready name={name} path={path} />
      </Card>
      <ModForm
        mod={mod}
        words={APPROVAL}
        reasons={['Checked']}
        save={(fields) => api.post(`${path}/approve`, fields)}
      />
    </>
  );
}
