import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import { useCommunities, useMyCommunities } from '../../hooks/community/useCommunities';
import { space } from '../../theme';
import CommunityRow from './CommunityRow';
import PagedList from '../../components/PagedList';

export default function CommunityDirectory() {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const mine = useMyCommunities();
  const others = useCommunities({ joined: false });

  const header = (
    <Stack style={styles.header}>
      <Button
        small
        kind="outline"
        icon={Plus}
        label={t('form.create')}
        onPress={() => navigation.navigate('CommunityForm')}
      />
      {mine.items.length > 0 && (
        <>
          <SectionTitle title={t('directory.mine')} />
          <RowCard>
            {mine.items.map((community) => (
              <CommunityRow key={community.id} community={community} />
            ))}
          </RowCard>
        </>
      )}
      {others.items.length > 0 && <SectionTitle title={t('directory.others')} />}
    </Stack>
  );

  return (
    <PagedList
      joined
      list={{ ...others, refresh: () => Promise.all([mine.refresh(), others.refresh()]) }}
      header={header}
      show={(community) => <CommunityRow community={community} />}
      empty={
        <QueryState query={mine.query}>
          {!mine.items.length && (
            <EmptyState icon={Users} title={t('directory.emptyTitle')} message={t('directory.empty')} />
          )}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.sm } });
