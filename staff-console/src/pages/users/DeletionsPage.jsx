import { DAY_MS } from '@pahiya/core/dates';
import { GRACE_DAYS, purgeDateOf } from '@pahiya/core/deletion';
import { UserCheck } from 'lucide-react';
import { usePages } from '../../api/queries';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PersonLink from '../../components/PersonLink';
import QueryState from '../../components/QueryState';
import Table from '../../components/Table';
import { formatDate } from '../../format';

const isLate = ({ deletionRequestedAt }) => Date.now() - purgeDateOf(deletionRequestedAt) > DAY_MS;

const COLUMNS = [
  { title: 'Account', show: (user) => <PersonLink person={user} /> },
  { title: 'Contact', show: ({ email, phone }) => email ?? phone },
  { title: 'Asked on', show: ({ deletionRequestedAt }) => formatDate(deletionRequestedAt) },
  { title: 'Erased on', show: ({ deletionRequestedAt }) => formatDate(purgeDateOf(deletionRequestedAt)) },
  {
    title: 'Status',
    end: true,
    show: (user) => (isLate(user) ? <Badge tone="bad">Late: check the server's log</Badge> : <Badge>Waiting</Badge>),
  },
];

const NONE = (
  <EmptyState
    icon={UserCheck}
    title="No one is waiting"
    message="A request shows here until its owner cancels it or the account is erased."
  />
);

export default function DeletionsPage() {
  return (
    <Page
      title="Deletion requests"
      subtitle={`An owner has ${GRACE_DAYS} days to change their mind. The server then erases the account by itself.`}
    >
      <Card>
        <QueryState query={usePages('/staff/deletions')} empty={NONE}>
          {(users) => <Table label="Deletion requests" columns={COLUMNS} rows={users} />}
        </QueryState>
      </Card>
    </Page>
  );
}
