import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import { choose } from '../../components/dialogs';
import FieldFrame from '../../components/fields/FieldFrame';
import { useCommunity, useMyCommunities, useSuggestedCommunities } from '../../hooks/community/useCommunities';
import { failureMessage } from '../../i18n/messages';

/** Where a post goes: by id, a community of the author's or one that suits them, or with null, their profile. */
export default function AudienceField({ value, onChange }) {
  const { t } = useTranslation('community');
  const { query, items } = useMyCommunities();
  const offered = [...items, ...useSuggestedCommunities().items];
  const chosen = useCommunity(value).data ?? offered.find(({ id }) => id === value);
  const label = value ? (chosen?.name ?? t('tabs.Community')) : t('compose.profile');

  async function pick() {
    const options = [
      { value: null, label: t('compose.profile'), icon: UserRound },
      ...offered.map(({ id, name }) => ({ value: id, label: name, icon: Users })),
    ];
    const message = query.error ? failureMessage(t, query.error) : !offered.length && t('compose.joinToPost');
    const id = await choose({ title: t('compose.audience'), message, options, value });
    if (id !== undefined) onChange(id);
  }

  return (
    <FieldFrame grow label={t('compose.audience')} hint={chosen && !chosen.myRole && t('compose.willJoin')}>
      <Chip
        aria-label={`${t('compose.audience')}: ${label}`}
        label={label}
        trailingIcon={ChevronDown}
        disabled={query.isPending}
        onPress={pick}
      />
    </FieldFrame>
  );
}
