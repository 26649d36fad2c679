import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Loading from '../../components/Loading';
import Text from '../../components/Text';
import { failureMessage } from '../../i18n/messages';

/** Ends a usePagedList `list` that is only a part of its screen, and so grows by a button. */
export default function SectionEnd({ list: { query, items, loadMore }, empty }) {
  const { t } = useTranslation('mods');
  if (query.isPending) return <Loading />;
  const note = query.error ? failureMessage(t, query.error) : !items.length && empty;
  return (
    <>
      {note && <Text color="quiet">{note}</Text>}
      {query.hasNextPage && <Button kind="link" label={t('showMore')} onPress={loadMore} />}
    </>
  );
}
