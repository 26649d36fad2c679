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
import SearchField from '../../components/fields/SearchField';
import { useCommunities } from '../../hooks/community/useCommunities';
import { usePeopleSearch } from '../../hooks/community/usePeople';
import useSettled from '../../hooks/useSettled';
import { space } from '../../theme';
import CommunityRow from './CommunityRow';
import PagedList from './PagedList';
import PeopleList from './PeopleList';

const VIEWS = ['communities', 'people'];

function FoundCommunities({ q }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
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
    <PagedList joined list={useCommunities({ q })} empty={empty} show={(one) => <CommunityRow community={one} />} />
  );
}

function FoundPeople({ q }) {
  const { t } = useTranslation('community');
  const empty = (
    <EmptyState icon={UserRound} title={t(q ? 'find.nobody' : 'feed.findPeople')} message={t('find.peopleHint')} />
  );
  return <PeopleList list={usePeopleSearch(q)} empty={empty} />;
}

export default function CommunitySearchScreen({ navigation, route }) {
  const { t } = useTranslation('community');
  const view = route.params?.view === 'people' ? 'people' : 'communities';
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());

  function type(text) {
    setTyped(text);
    if (text.startsWith('@') && view !== 'people') navigation.setParams({ view: 'people' });
  }

  return (
    <Screen title={t('search')} scrolls={false}>
      <Stack style={styles.controls}>
        <SearchField autoFocus autoCapitalize="none" label={t('find.label')} value={typed} onChange={type} />
        <SegmentedTabs
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(next) => navigation.setParams({ view: next })}
        />
      </Stack>
      {view === 'people' ? <FoundPeople q={q} /> : <FoundCommunities q={q} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: space.lg } });
