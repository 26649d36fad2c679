import { useEffect, useState } from 'react';
import Loading from '../components/Loading';

/** Everything behind sign-in is one chunk. A failed download goes to the error boundary, whose retry tries again. */
export default function LazySignedInApp({ user }) {
  const [{ default: SignedInApp, error }, setOutcome] = useState({});
  useEffect(() => {
    import('./SignedInApp').then(setOutcome, (failure) => setOutcome({ error: failure }));
  }, []);
  if (error) throw error;
  return SignedInApp ? <SignedInApp user={user} /> : <Loading />;
}
