import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import { useWish } from '../../hooks/mods/useWishlist';

export default function WishButton({ mod, vehicleId }) {
  const { t } = useTranslation('mods');
  const [isWished, toggle] = useWish(mod, vehicleId);
  return (
    <IconButton
      icon={Heart}
      filled={isWished}
      color={isWished ? 'link' : 'quiet'}
      label={t(isWished ? 'wishlist.removeNamed' : 'wishlist.addNamed', { name: mod.name })}
      onPress={toggle}
    />
  );
}
