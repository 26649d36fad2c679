import { useStore } from 'zustand';
import { useAccountState } from '../useAccount';
import { useRecord } from '../useRecords';
import { useSyncMark } from '../useSyncStatus';
import usePhotoLibrary from './usePhotoLibrary';

/** `{ progress, hasFailed }` for a photo that this device has yet to upload; otherwise null. */
export function useUpload(id) {
  const { copies, uploads } = usePhotoLibrary();
  const photo = useRecord('photo', id);
  const isHere = useStore(copies.state, ({ here }) => here.has(id));
  const progress = useStore(uploads.state, (state) => state.progress[id]);
  const failure = useStore(uploads.state, ({ failures }) => failures[id]);
  const isRefused = useSyncMark(id) === 'refused';
  return isHere && photo && !photo.blobUrl ? { progress, hasFailed: Boolean(failure) || isRefused } : null;
}

/** How many photos are `unsent`, the code of each that `failed` by its id, and `retry()`. */
export function useUploads() {
  const { uploads, retry } = usePhotoLibrary();
  const unsent = useAccountState((state) => state.uploads.photos ?? 0);
  const changes = useAccountState((state) => state.changes);
  const failures = useStore(uploads.state, (state) => state.failures);
  const refusals = new Map(changes.flatMap(({ ops, error }) => (error ? ops.map(({ id }) => [id, error.code]) : [])));
  const codes = uploads.unsent().map(({ id }) => [id, failures[id] ?? refusals.get(id)]);
  return { unsent, retry, failed: new Map(codes.filter(([, code]) => code)) };
}
