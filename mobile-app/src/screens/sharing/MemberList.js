import { compareDates, localDay } from '@pahiya/core/dates';
import { isOwnedBy, peopleOf } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { confirm } from '../../components/dialogs';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { toast } from '../../components/toast';
import { useAccount } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { useTables } from '../../hooks/useRecords';
import { reportFailure } from '../../i18n/messages';

/** Those who share a vehicle. The owner can remove any of them, and a member can leave. */
export default function MemberList({ vehicle }) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const account = useAccount();
  const format = useFormat();
  const people = peopleOf(useTables(), vehicle.id).sort(
    (a, b) => b.isOwner - a.isOwner || compareDates(a.createdAt, b.createdAt),
  );
  if (people.length < 2) return null;

  async function end({ userId, name }, way) {
    const words = (part) => t(`${way}.${part}`, { name: name ?? t('someone'), vehicle: vehicle.model });
    const question = { title: words('title'), message: words('message'), action: words('action'), danger: true };
    if (!(await confirm(question))) return;
    try {
      // What a leaver has yet to send goes up while it still may.
      await account.sync();
      await account.api.delete(`/vehicles/${vehicle.id}/members/${userId}`);
      if (way === 'leaving') navigation.popToTop();
      await account.sync();
      toast.success(words('done'));
    } catch (failure) {
      toast.error(reportFailure(t, failure, 'sharing'));
    }
  }

  return (
    <RowCard>
      {people.map((person) => {
        const isMe = person.userId === account.id;
        const way = isMe ? 'leaving' : 'removal';
        const name = person.name ?? t('someone');
        const mayEnd = !person.isOwner && (isMe || isOwnedBy(vehicle, account.id));
        return (
          <ListRow
            key={person.id}
            testID="member"
            icon={UserRound}
            title={isMe ? t('members.me', { name }) : name}
            subtitle={t(person.isOwner ? 'members.owner' : 'members.since', {
              date: format.date(localDay(person.createdAt)),
            })}
            trailing={mayEnd && <Button kind="link" label={t(`${way}.action`)} onPress={() => end(person, way)} />}
          />
        );
      })}
    </RowCard>
  );
}
