import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useWish } from '../../hooks/mods/useWishlist';

/** A heart. Its label names the mod, unless that `isAlone` on its screen. */
export default function WishButton({ mod, vehicleId, isAlone }) {
  const { t } = useTranslation('mods');
  const [isWished, toggle] = useWish(mod, vehicleId);
  const [add, remove] = isAlone ? ['wishlist.add', 'wishlist.remove'] : ['wishlist.addNamed', 'wishlist.removeNamed'];
  if (!mod.active && !isWished) return null;
  return (
    <IconButton
      icon={Heart}
      filled={isWished}
      color={isWished ? 'link' : 'quiet'}
      label={t(isWished ? remove : add, { name: mod.name })}
      onPress={toggle}
    />
  );
}
