import { useLinkTo } from '@react-navigation/native';
import useNotices from '../../hooks/service/useNotices';
import { usePrintCleanup } from '../../hooks/service/usePrint';

export default function ServiceHost() {
  useNotices(useLinkTo());
  usePrintCleanup();
  return null;
}
