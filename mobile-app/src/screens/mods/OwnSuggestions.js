import { newestFirst } from '@pahiya/core/dates';
import { isLoggedBy } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import usePagedList from '../../hooks/community/usePagedList';
import { useUser } from '../../hooks/useAccount';
import { useRecords } from '../../hooks/useRecords';
import { CATEGORY_ICONS } from './categoryIcons';
import SectionEnd from './SectionEnd';

const MOST_ENTRIES = 3;
const TONES = { waiting: 'due', approved: 'good', declined: 'quiet' };

/** What became of the owner's suggestions, after the latest parts of their build log that they could suggest. */
export default function OwnSuggestions() {
  const { t } = useTranslation('mods');
  const navigation = useNavigation();
  const user = useUser();
  const suggestions = usePagedList('modSuggestions', '/mod-suggestions', null, { staleTime: 0 });
  const entries = useRecords('buildEntry')
    .filter((entry) => isLoggedBy(entry, user.id))
    .filter(({ id, modId }) => !modId && !suggestions.items.some(({ buildEntryId }) => buildEntryId === id))
    .sort(newestFirst)
    .slice(0, MOST_ENTRIES);

  return (
    <>
      {entries.length > 0 && (
        <>
          <SectionTitle title={t('suggestions.fromLog')} />
          <RowCard>
            {entries.map(({ id, part, title }) => (
              <ListRow
                key={id}
                icon={Hammer}
                title={part ?? title}
                subtitle={t('suggest.fromEntry')}
                onPress={() => navigation.navigate('ModSuggestionForm', { buildEntryId: id })}
              />
            ))}
          </RowCard>
        </>
      )}
      <SectionTitle title={t('suggestions.yours')} />
      {suggestions.items.length > 0 && (
        <RowCard>
          {suggestions.items.map(({ id, name, category, status, reason, modId }) => (
            <ListRow
              key={id}
              icon={CATEGORY_ICONS[category]}
              tone={TONES[status]}
              title={name}
              subtitle={t(`suggestions.${status}`, { reason })}
              {...(modId && { onPress: () => navigation.navigate('ModDetail', { id: modId }) })}
            />
          ))}
        </RowCard>
      )}
      <SectionEnd list={suggestions} empty={t('suggestions.none')} />
    </>
  );
}
