import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import useCopyFiles from './useCopyFiles';

/** `{ uri }` for a copy's file, once it is on this device. */
export default function useCopySource(id) {
  const { copyFiles } = useCopyFiles();
  const enabled = useStore(copyFiles.state, ({ here }) => here.has(id));
  const queryFn = () => copyFiles.sourceOf(id);
  return useQuery({ queryKey: ['copy', id], queryFn, enabled, staleTime: Infinity, gcTime: 0 }).data;
}
