import { usePages } from '../../api/queries';
import Card from '../../components/Card';
import QueryState from '../../components/QueryState';
import { formatMoment } from '../../format';
import { actionName } from './actionName';
import Actor from './Actor';

/** The log's entries about one account or mod. */
export default function History({ targetId }) {
  return (
    <Card title="History">
      <QueryState
        query={usePages('/moderation/actions', { targetId, limit: 5 })}
        empty={<p className="text-quiet">Nothing has been logged yet.</p>}
      >
        {(entries) =>
          entries.map((entry) => (
            <div key={entry.id}>
              <p>
                <strong className="font-semibold">{actionName(entry.action)}:</strong> {entry.reason}
              </p>
              <p className="text-xs text-quiet">
                <Actor entry={entry} /> · {formatMoment(entry.createdAt)}
              </p>
            </div>
          ))
        }
      </QueryState>
    </Card>
  );
}
