import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/fields/SearchField';
import IconButton from '../../components/IconButton';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import useRereadOnReturn from '../../hooks/community/useRereadOnReturn';
import useModFilters, { ANY_VEHICLE } from '../../hooks/mods/useModFilters';
import { useMods } from '../../hooks/mods/useMods';
import useSettled from '../../hooks/useSettled';
import { space } from '../../theme';
import CategoryTabs from './CategoryTabs';
import EmptyCatalogue from './EmptyCatalogue';
import FilterChips from './FilterChips';
import LogOwnPartButton from './LogOwnPartButton';
import ModGrid from './ModGrid';
import SuggestButton from './SuggestButton';

export default function ModsScreen({ navigation }) {
  const { t } = useTranslation('mods');
  const [chosen, change] = useModFilters();
  const [typed, setTyped] = useState(null);
  const filters = { ...chosen, q: useSettled(typed?.trim() || undefined) };
  const anyMod = useRereadOnReturn(useMods({ limit: 1 }));
  const isSearching = typed !== null;
  const wishlist = (
    <IconButton icon={Heart} label={t('wishlist.title')} onPress={() => navigation.navigate('Wishlist')} />
  );

  function showAll() {
    setTyped(null);
    change({ vehicleId: ANY_VEHICLE, category: undefined, budgetMin: undefined, budgetMax: undefined });
  }

  if (anyMod.data?.length === 0) {
    return (
      <Screen title={t('tabs.Mods')} actions={wishlist}>
        <EmptyCatalogue vehicle={filters.vehicle} />
      </Screen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'closeSearch' : 'search')}
        onPress={() => setTyped(isSearching ? null : '')}
      />
      <IconButton icon={Plus} label={t('suggestions.title')} onPress={() => navigation.navigate('ModSuggestions')} />
      {wishlist}
    </>
  );
  const noMatches = (
    <EmptyState icon={SearchX} title={t('noMatches.title')} message={t('noMatches.message')}>
      <Button label={t('noMatches.action')} onPress={showAll} />
      <SuggestButton kind="outline" vehicle={filters.vehicle} part={filters.q} />
      <LogOwnPartButton kind="outline" vehicle={filters.vehicle} part={filters.q} />
    </EmptyState>
  );

  return (
    <Screen title={t('tabs.Mods')} actions={actions} scrolls={false}>
      {isSearching && (
        <Stack style={styles.search}>
          <SearchField autoFocus label={t('searchMods')} value={typed} onChange={setTyped} />
        </Stack>
      )}
      <FilterChips filters={filters} onChange={change} />
      <CategoryTabs value={filters.category} onChange={(category) => change({ category })} />
      <ModGrid key={JSON.stringify(filters)} filters={filters} empty={anyMod.isPending ? <Loading /> : noMatches} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
