import { ScrollText } from 'lucide-react';
import { usePages } from '../../api/queries';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Table from '../../components/Table';
import { formatMoment } from '../../format';
import { actionName } from './actionName';
import Actor from './Actor';
import Target from './Target';

const COLUMNS = [
  { title: 'Action', show: ({ action }) => <strong className="font-semibold">{actionName(action)}</strong> },
  { title: 'About', show: (entry) => <Target entry={entry} /> },
  { title: 'Reason', show: ({ reason }) => <p className="wrap-anywhere sm:min-w-32">{reason}</p> },
  { title: 'By', show: (entry) => <Actor entry={entry} /> },
  { title: 'When', end: true, show: ({ createdAt }) => formatMoment(createdAt) },
];

const NONE = (
  <EmptyState icon={ScrollText} title="Nothing has been logged yet" message="Each action shows here with its reason." />
);

export default function ActionLogPage() {
  return (
    <Page title="Action log" subtitle="What staff and community moderators did, newest first. Times are India's.">
      <Card>
        <QueryState query={usePages('/moderation/actions')} empty={NONE}>
          {(entries) => <Table label="Action log" columns={COLUMNS} rows={entries} />}
        </QueryState>
      </Card>
    </Page>
  );
}
