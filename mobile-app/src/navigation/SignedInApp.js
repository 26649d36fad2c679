import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import Splash from '../components/Splash';
import ToastHost from '../components/ToastHost';
import { SignedIn } from '../hooks/useAccount';
import useOpenAccount from '../hooks/useOpenAccount';
import MainNavigator from './MainNavigator';

export { fetchChunks } from './lazyScreens';
export { warmUp } from './warmUp';

export default function SignedInApp({ user }) {
  const { account, queryClient } = useOpenAccount(user.id);
  const signedIn = useMemo(() => ({ account, user }), [account, user]);
  if (!account) return <Splash />;
  return (
    <QueryClientProvider client={queryClient}>
      <SignedIn value={signedIn}>
        <ToastHost>
          <MainNavigator />
        </ToastHost>
      </SignedIn>
    </QueryClientProvider>
  );
}
