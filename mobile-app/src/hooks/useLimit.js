import { countedAgainstLimit, hasPremium, limitOf } from '@pahiya/core/plans';
import { isOwnedBy, recordsOf } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { toast } from '../components/toast';
import { useAccount, useUser } from './useAccount';

/**
 * Gives `hasRoom({ adding, next })`: whether the plan has room for more records of a type. If not, it opens Premium,
 * which goes on to the screen named `next` after a purchase.
 */
export default function useLimit(type) {
  const account = useAccount();
  const user = useUser();
  const navigation = useNavigation();
  const { t } = useTranslation();

  return ({ adding = 1, next } = {}) => {
    const now = new Date();
    const count = countedAgainstLimit(
      recordsOf(account.state.getState().tables[type]).filter((one) => isOwnedBy(one, user.id)),
    );
    if (count + adding <= limitOf(type, user, now)) return true;
    if (hasPremium(user, now)) toast.error(t('errors.limitReached'));
    else navigation.navigate('Premium', { limit: type, ...(next && { next }) });
    return false;
  };
}
