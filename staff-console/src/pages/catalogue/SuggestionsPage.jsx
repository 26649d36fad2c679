import { categoryName, fitText } from '@pahiya/core/mods';
import { formatInr } from '@pahiya/core/money';
import { CircleCheck } from 'lucide-react';
import { usePages } from '../../api/queries';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import PickRow from '../../components/PickRow';
import QueryState from '../../components/QueryState';
import SplitView from '../../components/SplitView';
import { formatAge } from '../../format';
import useParam from '../../hooks/useParam';
import SuggestionDetail from './SuggestionDetail';

const ALL_CLEAR = (
  <Card>
    <EmptyState
      icon={CircleCheck}
      title="No suggestions are waiting"
      message="When an owner suggests a part, it shows here."
    />
  </Card>
);

export default function SuggestionsPage() {
  const query = usePages('/staff/mod-suggestions');
  const [openId] = useParam('open');
  const open = query.data?.find(({ id }) => id === openId) ?? query.data?.[0];

  const rowOf = ({ id, name, category, priceInr, fits, createdAt }) => (
    <PickRow key={id} id={id} isOpen={id === open.id}>
      <div className="flex items-center justify-between gap-2">
        <p className="truncate font-semibold">{name}</p>
        <Badge tone="quiet">{formatAge(createdAt)}</Badge>
      </div>
      <p className="text-xs text-quiet">
        {[categoryName(category), formatInr(priceInr), fitText(fits[0])].join(' · ')}
      </p>
    </PickRow>
  );

  return (
    <Page title="Suggestions" subtitle="Parts that owners would like listed, the longest wait first.">
      <QueryState query={query} empty={ALL_CLEAR}>
        {(items) => (
          <SplitView list={items.map(rowOf)}>
            <SuggestionDetail key={open.id} suggestion={open} />
          </SplitView>
        )}
      </QueryState>
    </Page>
  );
}
