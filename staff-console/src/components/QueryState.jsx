import { CircleAlert, WifiOff } from 'lucide-react';
import Button from './Button';
import EmptyState from './EmptyState';
import Loading from './Loading';
import Notice from './Notice';

/** A query's loading and error states, then `children(data)`. An empty list shows `empty`; a paged one offers more. */
export default function QueryState({ query, empty, children }) {
  const { data, error } = query;
  if (data === undefined && !error) return <Loading />;
  if (data === undefined) {
    return (
      <EmptyState
        icon={error.code === 'offline' ? WifiOff : CircleAlert}
        title="Couldn't load this"
        message={error.message}
      >
        <Button onClick={() => query.refetch()}>Try again</Button>
      </EmptyState>
    );
  }
  return (
    <>
      {error && <Notice tone="due">This may be out of date. {error.message}</Notice>}
      {empty && data.length === 0 ? empty : children(data)}
      {query.hasNextPage && (
        <Button kind="plain" busy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
          Show more
        </Button>
      )}
    </>
  );
}
