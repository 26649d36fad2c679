import { useLinkTo } from '@react-navigation/native';
import useNotices from '../../hooks/service/useNotices';

export default function NoticeHost() {
  useNotices(useLinkTo());
  return null;
}
