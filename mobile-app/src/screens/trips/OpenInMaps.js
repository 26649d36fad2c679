import { isPosition } from '@pahiya/core/trips';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import IconButton from '../../components/IconButton';
import { toast } from '../../components/toast';
import { useServices } from '../../hooks/useServices';

function mapsUrl({ lat, lng, name }) {
  const at = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // A bracket would end the label of a geo: address.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.select({
    android: `geo:${at}?q=${at}(${label})`,
    ios: `https://maps.apple.com/?ll=${at}&q=${label}`,
    default: `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(at)}`,
  });
}

/** Opens a saved place in the phone's maps app. */
export default function OpenInMaps({ place }) {
  const { t } = useTranslation('trips');
  const { openInBrowser } = useServices();
  if (!isPosition(place)) return null;
  const open = () => openInBrowser(mapsUrl(place)).catch(() => toast.error(t('places.noMapsApp')));
  return (
    <IconButton icon={MapPinned} color="link" label={t('places.openInMaps', { name: place.name })} onPress={open} />
  );
}
