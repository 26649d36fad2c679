import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import List from '../../components/List';
import Loading from '../../components/Loading';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { useMods } from '../../hooks/mods/useMods';
import useBusy from '../../hooks/useBusy';
import { failureMessage } from '../../i18n/messages';
import { space } from '../../theme';
import ModCard from './ModCard';
import OfflineNote from './OfflineNote';

const inPairs = (mods) =>
  mods.flatMap(({ id }, index) => (index % 2 ? [] : { id, pair: mods.slice(index, index + 2) }));

/** The mods that pass `filters`, two abreast, loading more as the owner scrolls. */
export default function ModGrid({ filters, empty }) {
  const { t } = useTranslation('mods');
  const query = useMods(filters);
  const rows = useMemo(() => inPairs(query.data ?? []), [query.data]);
  const [isRefreshing, refresh] = useBusy(query.refetch);
  const canLoadMore = query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;

  const footer = query.isFetchingNextPage ? (
    <Loading />
  ) : query.isFetchNextPageError ? (
    <Banner message={failureMessage(t, query.error)}>
      <Button small kind="outline" label={t('tryAgain')} onPress={query.fetchNextPage} />
    </Banner>
  ) : null;

  return (
    <List
      data={rows}
      extraData={filters.vehicle}
      header={rows.length > 0 && <OfflineNote />}
      empty={<QueryState query={query}>{empty}</QueryState>}
      ListFooterComponent={footer}
      ListFooterComponentStyle={{ paddingTop: space.md }}
      onEndReached={() => canLoadMore && query.fetchNextPage()}
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReachedThreshold={1}
      renderItem={({ item: { pair } }) => (
        <Row gap="md" align="stretch">
          {pair.map((mod, column) => (
            <ModCard key={column} mod={mod} vehicle={filters.vehicle} />
          ))}
          {pair.length === 1 && <Stack grow />}
        </Row>
      )}
    />
  );
}
