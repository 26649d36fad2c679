import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Banner from './Banner';
import Button from './Button';
import CardSlice from './CardSlice';
import List from './List';
import Loading from './Loading';
import QueryState from './QueryState';
import useBusy from '../hooks/useBusy';
import useOnline from '../hooks/useOnline';
import { failureMessage } from '../i18n/messages';
import { space } from '../theme';

/**
 * An endless, pull-to-refresh List over a usePagedList `list`, with its loading, error and offline states.
 * `show(item)` draws a row; `joined` rows share one card.
 */
export default function PagedList({ list, header, empty, joined, show, ...props }) {
  const { t } = useTranslation('community');
  const { query, items, idOf, loadMore, refresh } = list;
  const [isRefreshing, pull] = useBusy(refresh);
  const failure = useOnline() ? query.error : { code: 'offline' };
  const isAtFoot = query.isFetchNextPageError;

  const problem = query.data && failure && (
    <Banner icon={failure.code === 'offline' ? WifiOff : undefined} message={failureMessage(t, failure)}>
      <Button small kind="plain" label={t('tryAgain')} onPress={isAtFoot ? loadMore : query.refetch} />
    </Banner>
  );

  const slice = ({ item, index }) => (
    <CardSlice first={index === 0} last={index === items.length - 1}>
      {show(item)}
    </CardSlice>
  );

  return (
    <List
      data={items}
      keyExtractor={idOf}
      joined={joined}
      renderItem={joined ? slice : ({ item }) => show(item)}
      header={
        <>
          {header}
          {!isAtFoot && problem}
        </>
      }
      empty={
        <QueryState query={query} namespace="community">
          {empty}
        </QueryState>
      }
      ListFooterComponent={
        <View style={styles.foot}>{query.isFetchingNextPage ? <Loading /> : isAtFoot && problem}</View>
      }
      refreshing={isRefreshing}
      onRefresh={pull}
      onEndReached={isAtFoot ? undefined : loadMore}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ foot: { paddingTop: space.md } });
