import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Loading from '../components/Loading';
import ToastHost from '../components/ToastHost';
import { SignedIn } from '../hooks/useAccount';
import useOpenAccount from '../hooks/useOpenAccount';
import MainNavigator from './MainNavigator';

export default function SignedInApp({ user }) {
  const { account, queryClient } = useOpenAccount(user.id);
  const signedIn = useMemo(() => ({ account, user }), [account, user]);
  if (!account) return <Loading />;
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <SignedIn value={signedIn}>
          <MainNavigator />
          <ToastHost />
        </SignedIn>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
