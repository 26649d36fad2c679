import { RefreshCw } from 'lucide-react';
import { api } from '../../api/client';
import { useRead } from '../../api/queries';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import { countOf, formatMoment } from '../../format';

const FEED = '/staff/fuel-prices/feed';

export default function FeedCard() {
  const feed = useRead(FEED);
  const readNow = feed.data?.isSetUp && (
    <ActionButton
      label="Read now"
      icon={RefreshCw}
      reasons={['The file was corrected', 'Prices changed today']}
      run={(reason) => api.post(FEED, { reason })}
    />
  );

  function show({ isSetUp, lastRun }) {
    if (!isSetUp) {
      return (
        <p className="text-quiet">
          Not set up. With FUEL_PRICES_URL set to the address of a CSV, the server reads it every morning.
        </p>
      );
    }
    return (
      <>
        <p className="text-quiet">
          Read every day at 6:30 am.{' '}
          {lastRun?.succeededAt
            ? `The last good file had ${countOf(lastRun.priceCount, 'price')}, on ${formatMoment(lastRun.succeededAt)}.`
            : 'It has not brought any prices yet.'}
        </p>
        {lastRun?.failure && (
          <Notice>
            It failed on {formatMoment(lastRun.triedAt)}, so every price was kept as it was. {lastRun.failure}
          </Notice>
        )}
        {lastRun?.rowErrors.length > 0 && (
          <Notice tone="due">
            The first rows with errors:
            <ul>
              {lastRun.rowErrors.map((message, index) => (
                <li key={index}>{message}</li>
              ))}
            </ul>
          </Notice>
        )}
      </>
    );
  }

  return (
    <Card title="Daily feed" actions={readNow}>
      <QueryState query={feed}>{show}</QueryState>
    </Card>
  );
}
