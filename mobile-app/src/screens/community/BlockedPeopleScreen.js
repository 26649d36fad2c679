import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import useAttempt from '../../hooks/community/useAttempt';
import { useBlockedPeople, usePeopleActions } from '../../hooks/community/usePeople';
import PagedList from '../../components/PagedList';
import PersonRow from './PersonRow';

export default function BlockedPeopleScreen() {
  const { t } = useTranslation('community');
  const { setBlocked } = usePeopleActions();
  const attempt = useAttempt();

  const show = (person) => (
    <PersonRow person={person} isLinked={false}>
      <Button
        key={person.id}
        small
        kind="outline"
        label={t('blocked.lift')}
        aria-label={`${t('blocked.lift')} @${person.handle}`}
        onPress={() => attempt(setBlocked(person.id, false))}
      />
    </PersonRow>
  );

  return (
    <Screen title={t('blocked.title')} scrolls={false}>
      <PagedList
        joined
        list={useBlockedPeople()}
        show={show}
        empty={<EmptyState icon={Ban} title={t('blocked.emptyTitle')} message={t('blocked.empty')} />}
      />
    </Screen>
  );
}
