import { VEHICLE_TYPES } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import SegmentedTabs from '../../components/SegmentedTabs';
import Stack from '../../components/Stack';
import ChipsField from '../../components/fields/ChipsField';
import SearchField from '../../components/fields/SearchField';
import { useCommunities } from '../../hooks/community/useCommunities';
import { usePeopleSearch } from '../../hooks/community/usePeople';
import useSettled from '../../hooks/useSettled';
import { space } from '../../theme';
import CommunityRow from './CommunityRow';
import FoundPosts from './FoundPosts';
import PagedList from '../../components/PagedList';
import PeopleList from './PeopleList';

function FoundCommunities({ q }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const [type, setType] = useState('any');
  const list = useCommunities({ q, vehicleType: type === 'any' ? undefined : type });
  const types = ['any', ...VEHICLE_TYPES].map((value) => ({ value, label: t(`subjects.${value}`) }));
  const header = <ChipsField options={types} value={type} onChange={setType} />;
  const empty = (
    <EmptyState icon={Search} title={t('find.noCommunity')} message={t('find.noCommunityHint')}>
      <Button
        kind="outline"
        label={t('form.create')}
        onPress={() => navigation.navigate('CommunityForm', { name: q })}
      />
    </EmptyState>
  );
  return (
    <PagedList joined list={list} header={header} empty={empty} show={(one) => <CommunityRow community={one} />} />
  );
}

function FoundPeople({ q }) {
  const { t } = useTranslation('community');
  const empty = (
    <EmptyState icon={UserRound} title={t(q ? 'find.nobody' : 'feed.findPeople')} message={t('find.peopleHint')} />
  );
  return <PeopleList list={usePeopleSearch(q)} empty={empty} />;
}

const VIEWS = { posts: FoundPosts, communities: FoundCommunities, people: FoundPeople };

/** With a `communityId`, it searches that community's posts and nothing else. */
export default function CommunitySearchScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const { communityId, view: chosen } = route.params ?? {};
  const view = Object.keys(VIEWS).find((one) => one === chosen && !communityId) ?? 'posts';
  const Found = VIEWS[view];
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());

  function type(text) {
    setTyped(text);
    if (text.startsWith('@') && chosen !== 'people') navigation.setParams({ view: 'people' });
  }

  return (
    <Screen title={t('search')} scrolls={false}>
      <Stack style={styles.controls}>
        <SearchField
          autoFocus
          autoCapitalize="none"
          label={t(communityId ? 'find.inCommunity' : 'find.label')}
          value={typed}
          onChange={type}
        />
        {!communityId && (
          <SegmentedTabs
            options={Object.keys(VIEWS).map((value) => ({ value, label: t(`views.${value}`) }))}
            value={view}
            onChange={(next) => navigation.setParams({ view: next })}
          />
        )}
      </Stack>
      <Found q={q} communityId={communityId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: space.lg } });
