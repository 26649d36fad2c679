import { useNavigation } from '@react-navigation/native';
import useLimit from '../useLimit';

/** Gives a function that opens the Album Form, or Premium if the plan has no room for another album. */
export default function useNewAlbum(vehicleId) {
  const navigation = useNavigation();
  const hasRoom = useLimit('album');
  return () => {
    if (hasRoom({ next: 'AlbumForm' })) navigation.navigate('AlbumForm', vehicleId && { vehicleId });
  };
}
