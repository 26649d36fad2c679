import { DAY_MS } from '@pahiya/core/dates';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import TextLink from '../../components/TextLink';
import { countOf, formatAge } from '../../format';

// Pumps reprice every morning, so a table that has missed two mornings is stale.
const toneOf = (newestAt) => (Date.now() - new Date(newestAt) < 2 * DAY_MS ? 'good' : 'due');

export default function PricesCard({ count, newestAt, oldestAt }) {
  return (
    <Card
      title={count ? countOf(count, 'fuel price') : 'No fuel prices'}
      actions={<TextLink to="/prices">Update</TextLink>}
    >
      <Notice tone={count ? toneOf(newestAt) : 'due'}>
        {count
          ? `The newest is ${formatAge(newestAt)} old, and the oldest ${formatAge(oldestAt)}.`
          : 'Owners are typing their own.'}
      </Notice>
    </Card>
  );
}
