import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../components/dialogs';
import { useUser } from '../useAccount';
import useAsk from './useAsk';
import useAttempt from './useAttempt';
import { usePostActions } from './usePosts';
import useSafetyActions from './useSafetyActions';

/** Gives a function that opens the menu of a post, or of a comment on `post`. `erase(id)` deletes it. */
export default function useContentMenu(targetType, { post, erase, onGone }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const user = useUser();
  const ask = useAsk();
  const attempt = useAttempt();
  const safetyActions = useSafetyActions();
  const { setMuted, setPinned } = usePostActions();

  function postEntries() {
    const { id, authorId, isMuted, isPinned, canModerate, communityId } = post;
    const entry = (key, icon, change) => ({
      label: t(`menu.${key}`),
      icon,
      run: () => attempt(change(), t(`menu.${key}Done`)),
    });
    return [
      authorId === user.id && {
        label: t('postLinks:title'),
        icon: Link,
        run: () => navigation.navigate('PostLink', { id }),
      },
      entry(isMuted ? 'unmute' : 'mute', isMuted ? Bell : BellOff, () => setMuted(id, !isMuted)),
      canModerate &&
        communityId &&
        entry(isPinned ? 'unpin' : 'pin', isPinned ? PinOff : Pin, () => setPinned(id, !isPinned)),
    ];
  }

  return ({ id: targetId, author, community, revision, status }) => {
    async function askToErase() {
      if ((await ask(`erase.${targetType}`)) && (await attempt(erase(targetId), t('erase.done')))) onGone?.();
    }
    const deciding = (decision) => () => navigation.navigate('Decision', decision);
    const remove = deciding({ targetType, targetId, action: 'remove', revision });
    const ban = deciding({ targetType: 'user', targetId: author.id, action: 'ban', communityId: post.communityId });
    const isOwn = author.id === user.id;
    const mayEdit = isOwn && status === 'visible' && !user.suspended;
    const edit = () =>
      navigation.navigate('EditText', { id: post.id, ...(targetType === 'comment' && { commentId: targetId }) });
    const mayErase = isOwn || post.authorId === user.id;
    const mayModerate = !isOwn && post.canModerate;

    return showMenu(t(`menu.${targetType}`), [
      community && {
        label: t('menu.visit', { name: community.name }),
        icon: Users,
        run: () => navigation.navigate('CommunityPage', { id: community.id }),
      },
      mayEdit && { label: t('edit'), icon: Pencil, run: edit },
      ...(targetType === 'post' ? postEntries() : []),
      ...(isOwn ? [] : safetyActions({ targetType, targetId }, author, onGone)),
      mayErase && { label: t('delete'), icon: Trash, danger: true, run: askToErase },
      mayModerate && { label: t('menu.remove'), icon: ShieldX, danger: true, run: remove },
      mayModerate &&
        post.communityId && { label: t('bans.named', { handle: author.handle }), icon: UserX, danger: true, run: ban },
    ]);
  };
}
