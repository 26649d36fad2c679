import { useNavigation } from '@react-navigation/native';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../components/dialogs';
import { useUser } from '../useAccount';
import useAsk from './useAsk';
import useAttempt from './useAttempt';
import useSafetyActions from './useSafetyActions';

/** Gives a function that opens the menu of a post, or of a comment on `post`. `erase(id)` deletes one's own. */
export default function useContentMenu(targetType, { post, erase, onGone }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const [user, ask, attempt, safetyActions] = [useUser(), useAsk(), useAttempt(), useSafetyActions()];

  return ({ id: targetId, author, community }) => {
    async function deleteOwn() {
      if ((await ask(`erase.${targetType}`)) && (await attempt(erase(targetId), t('erase.done')))) onGone?.();
    }
    const moderate = () => navigation.navigate('Decision', { targetType, targetId, action: 'remove' });
    const isOwn = author.id === user.id;

    return showMenu(t(`menu.${targetType}`), [
      community && {
        label: t('menu.visit', { name: community.name }),
        icon: Users,
        run: () => navigation.navigate('CommunityPage', { id: community.id }),
      },
      ...(isOwn ? [] : safetyActions({ targetType, targetId }, author, onGone)),
      isOwn && { label: t('delete'), icon: Trash, danger: true, run: deleteOwn },
      !isOwn && post.canModerate && { label: t('menu.remove'), icon: ShieldX, danger: true, run: moderate },
    ]);
  };
}
