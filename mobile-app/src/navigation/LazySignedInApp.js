import { useEffect, useState } from 'react';
import Splash from '../components/Splash';
import { useServices } from '../hooks/useServices';

/** Fetches and runs what Garage needs. Only the released web app leaves the other screens' code for later. */
export async function loadSignedInApp({ webApp }) {
  await webApp?.fetchSignedInScripts();
  const { default: SignedInApp, fetchChunks, warmUp } = await import('./SignedInApp');
  if (!webApp) await fetchChunks();
  return { SignedInApp, warmUp };
}

/** A failed download goes to the error boundary, whose retry tries again. */
export default function LazySignedInApp({ user }) {
  const services = useServices();
  const [{ SignedInApp, error }, setOutcome] = useState({});
  useEffect(() => {
    loadSignedInApp(services).then(setOutcome, (failure) => setOutcome({ error: failure }));
  }, [services]);
  if (error) throw error;
  return SignedInApp ? <SignedInApp user={user} /> : <Splash />;
}
