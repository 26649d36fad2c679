import usePhotoLibrary from './usePhotoLibrary';

/** Gives `async (ids)`, which resolves once those photos' records and bytes are on the server, or throws an ApiFailure. */
export default function usePhotosOnServer() {
  return usePhotoLibrary().putOnServer;
}
