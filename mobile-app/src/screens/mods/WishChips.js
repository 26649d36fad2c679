import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import FieldFrame from '../../components/fields/FieldFrame';
import Row from '../../components/Row';
import { useWish } from '../../hooks/mods/useWishlist';

function WishChip({ mod, vehicle }) {
  const [isWished, toggle] = useWish(mod, vehicle.id);
  return (
    <Chip
      role="checkbox"
      aria-checked={isWished}
      selected={isWished}
      icon={Heart}
      label={vehicle.model}
      onPress={toggle}
    />
  );
}

/** A wish for each of several vehicles that a mod fits. */
export default function WishChips({ mod, vehicles }) {
  const { t } = useTranslation('mods');
  return (
    <FieldFrame label={t('wishlist.for')}>
      <Row wrap role="group" aria-label={t('wishlist.for')}>
        {vehicles.map((vehicle) => (
          <WishChip key={vehicle.id} mod={mod} vehicle={vehicle} />
        ))}
      </Row>
    </FieldFrame>
  );
}
