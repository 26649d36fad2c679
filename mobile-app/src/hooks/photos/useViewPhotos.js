import { useNavigation } from '@react-navigation/native';

/** Gives `view(id, ids)`, which opens the viewer on one of a few photos. */
export default function useViewPhotos() {
  const navigation = useNavigation();
  return (id, ids) => navigation.navigate('PhotoViewer', { id, ids: ids.join() });
}
