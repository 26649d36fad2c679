import { useEffect } from 'react';
import useCopyFiles from '../../hooks/papers/useCopyFiles';

export default function PapersHost() {
  const { uploads } = useCopyFiles();
  useEffect(() => uploads.start(), [uploads]);
  return null;
}
