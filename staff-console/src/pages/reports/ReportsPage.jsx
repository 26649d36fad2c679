import { CircleCheck } from 'lucide-react';
import { usePages } from '../../api/queries';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PickRow from '../../components/PickRow';
import QueryState from '../../components/QueryState';
import SplitView from '../../components/SplitView';
import { countOf, formatAge } from '../../format';
import useParam from '../../hooks/useParam';
import ReportDetail from './ReportDetail';
import { REASONS, TARGETS, waitTone } from './reportWords';

const ALL_CLEAR = (
  <Card>
    <EmptyState
      icon={CircleCheck}
      title="No open reports"
      message="When someone reports a post, a comment or a profile, it shows here."
    />
  </Card>
);

export default function ReportsPage() {
  const query = usePages('/moderation/queue');
  const [openId] = useParam('open');
  // Once a report is settled, the one that has waited longest takes its place.
  const open = query.data?.find(({ targetId }) => targetId === openId) ?? query.data?.[0];

  const rowOf = ({ targetId, targetType, author, content, reportedAt, reportCount, reasons }) => (
    <PickRow key={targetId} id={targetId} isOpen={targetId === open.targetId}>
      <div className="flex items-center justify-between gap-2">
        <p className="truncate font-semibold">
          {TARGETS[targetType]} · @{author.handle}
        </p>
        <Badge tone={waitTone(reportedAt)}>{formatAge(reportedAt)}</Badge>
      </div>
      <p className="line-clamp-2">{content ? content.text : author.displayName}</p>
      <p className="text-xs text-quiet">
        {countOf(reportCount, 'report')} · {REASONS[reasons[0].reason]}
        {content?.status === 'hidden' && ' · Hidden'}
        {content?.status === 'removed' && ' · Removed: check its photos'}
      </p>
    </PickRow>
  );

  return (
    <Page title="Reports" subtitle="From every community and profile, the longest wait first.">
      <QueryState query={query} empty={ALL_CLEAR}>
        {(items) => (
          <SplitView list={items.map(rowOf)}>
            <ReportDetail key={open.targetId} item={open} />
          </SplitView>
        )}
      </QueryState>
    </Page>
  );
}
