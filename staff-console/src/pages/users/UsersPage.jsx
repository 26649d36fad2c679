import { SearchX } from 'lucide-react';
import { useState } from 'react';
import { usePages } from '../../api/queries';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import Page from '../../components/Page';
import PickRow from '../../components/PickRow';
import QueryState from '../../components/QueryState';
import SearchField from '../../components/SearchField';
import SplitView from '../../components/SplitView';
import useParam from '../../hooks/useParam';
import UserBadges from './UserBadges';
import UserDetail from './UserDetail';

const GROUPS = { '': 'Everyone', suspended: 'Suspended', premium: 'Premium', staff: 'Staff' };

const NO_ONE = (
  <EmptyState icon={SearchX} title="No one matches" message="An email or a mobile number must be typed whole." />
);

export default function UsersPage() {
  // The search stays out of the address, since it may be someone's email or number.
  const [q, setQ] = useState('');
  const [group, setGroup] = useParam('group');
  const [picked, pick] = useParam('open');
  const query = usePages('/staff/users', { q, group });
  const openId = picked ?? query.data?.[0]?.id;

  function search(typed) {
    setQ(typed);
    pick(null);
  }

  const rowOf = (user) => (
    <PickRow key={user.id} id={user.id} isOpen={user.id === openId}>
      <div className="flex items-center justify-between gap-2">
        <p className="truncate font-semibold">{user.displayName ?? 'New account'}</p>
        <UserBadges user={user} />
      </div>
      <p className="text-quiet">
        {[user.handle && `@${user.handle}`, user.email ?? user.phone].filter(Boolean).join(' · ')}
      </p>
    </PickRow>
  );

  const list = (
    <>
      <div className="flex flex-wrap gap-2 pb-2">
        <SearchField
          className="grow-9 basis-56"
          placeholder="Name, handle, email or mobile"
          value={q}
          onSearch={search}
        />
        <Field className="grow" label="Show" options={GROUPS} value={group ?? ''} onChange={setGroup} />
      </div>
      <QueryState query={query} empty={NO_ONE}>
        {(users) => users.map(rowOf)}
      </QueryState>
    </>
  );

  return (
    <Page title="Users" subtitle="Newest first. Emails and mobile numbers are masked.">
      <SplitView list={list}>{openId && <UserDetail key={openId} id={openId} />}</SplitView>
    </Page>
  );
}
