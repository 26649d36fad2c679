import { useEffect } from 'react';
import { useRescuePhotos } from '../../hooks/photos/useInterruptedPick';
import usePhotoLibrary from '../../hooks/photos/usePhotoLibrary';

export default function PhotosHost() {
  const library = usePhotoLibrary();
  useEffect(() => library.start(), [library]);
  useRescuePhotos();
  return null;
}
