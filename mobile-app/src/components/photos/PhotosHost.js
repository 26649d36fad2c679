import usePhotoQueue from '../../hooks/photos/usePhotoQueue';

export default function PhotosHost() {
  usePhotoQueue();
  return null;
}
