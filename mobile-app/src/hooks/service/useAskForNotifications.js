import { useServices } from '../useServices';
import useNotificationPermission from './useNotificationPermission';

/**
 * Gives a function to call after saving a reminder, or after switching notifications on. It asks for permission if
 * the system still lets it, and resolves to whether notifications will be shown. It never rejects.
 */
export default function useAskForNotifications() {
  const { preferences } = useServices();
  const { ask } = useNotificationPermission();
  return async () => preferences.state.getState().notifications && ask();
}
