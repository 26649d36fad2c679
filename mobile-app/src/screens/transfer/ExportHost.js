import { useEffect } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';

/** An export holds everything of its owner's, so it leaves the device with the rest when they sign out. */
export default function ExportHost() {
  const account = useAccount();
  const { exportFile } = useServices();
  useEffect(() => account.onClear(exportFile.discard), [account, exportFile]);
  return null;
}
