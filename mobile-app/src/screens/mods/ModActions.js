import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useWish } from '../../hooks/mods/useWishlist';

export default function ModActions({ mod, vehicle }) {
  const { t } = useTranslation('mods');
  const navigation = useNavigation();
  const [isWished, toggle] = useWish(mod, vehicle?.id);
  const entry = { modId: mod.id, part: mod.name, ...(vehicle && { vehicleId: vehicle.id }) };
  return (
    <Row align="stretch">
      {(mod.active || isWished) && (
        <Button
          grow
          small
          kind="outline"
          icon={isWished ? HeartOff : Heart}
          label={t(isWished ? 'wishlist.remove' : 'wishlist.add')}
          onPress={toggle}
        />
      )}
      <Button grow label={t('addToBuildLog')} onPress={() => navigation.navigate('BuildEntryForm', entry)} />
    </Row>
  );
}
