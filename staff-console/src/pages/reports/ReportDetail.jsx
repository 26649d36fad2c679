import { actionsFor } from '@pahiya/core/community';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Facts from '../../components/Facts';
import PersonLink from '../../components/PersonLink';
import { formatMoment } from '../../format';
import NameResetButton from '../users/NameResetButton';
import SuspensionButton from '../users/SuspensionButton';
import DecisionButton from './DecisionButton';
import ReportedContent from './ReportedContent';
import { REASONS, TARGETS } from './reportWords';

const HIDDEN_BY = {
  reports: 'Hidden by its reports',
  moderator: 'Hidden by a moderator',
  staff: 'Hidden by staff',
  words: 'Held by the word list',
};

export default function ReportDetail({ item }) {
  const { targetType, author, community, content, reasons, reportedAt } = item;
  const status = content?.statusBy ? (
    <Badge>
      {content.status === 'removed' ? 'Removed by a moderator: check its photos' : HIDDEN_BY[content.statusBy]}
    </Badge>
  ) : (
    <Badge tone="link">Still visible</Badge>
  );
  return (
    <Card title={`Reported ${TARGETS[targetType].toLowerCase()}`} actions={status}>
      <ReportedContent item={item} />
      <Facts
        facts={{
          [content ? 'Author' : 'Account']: <PersonLink person={author} />,
          'Posted to': content && (community?.name ?? 'A profile'),
          'Reported for': reasons.map(({ reason, count }) => `${REASONS[reason]} (${count})`).join(', '),
          'First reported': formatMoment(reportedAt),
        }}
      />
      <div className="flex flex-wrap gap-2 border-t border-hairline pt-4">
        {actionsFor(item).map((action) => (
          <DecisionButton key={action} item={item} action={action} />
        ))}
        {!content && <NameResetButton person={author} />}
        <span className="sm:ml-auto">
          <SuspensionButton person={author} />
        </span>
      </div>
    </Card>
  );
}
