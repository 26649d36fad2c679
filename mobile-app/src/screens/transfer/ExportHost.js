import { useDiscardExportOnSignOut } from '../../hooks/transfer/useExport';

export default function ExportHost() {
  useDiscardExportOnSignOut();
  return null;
}
