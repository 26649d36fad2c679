import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** Whether the app was opened by an invite's link, which the navigator follows once there is an account. */
export default function useIsInvited() {
  const [isInvited, setInvited] = useState(false);
  useEffect(() => {
    const look = async () => setInvited(/\/join\?code=/.test(await Linking.getInitialURL()));
    look();
  }, []);
  return isInvited;
}
