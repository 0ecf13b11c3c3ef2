import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { usePhone } from '../../lib/use-phone';
import { useJourney } from './journey';

/** Asks for a server first if the build names none, and moves on once the user is signed in. */
export function SignedOutOnly({ children }: { children: ReactNode }): ReactElement {
  const { next, params } = useJourney();
  const isSignedIn = usePhone((state) => state.user !== null);
  const hasServer = usePhone((state) => state.serverUrl !== '');
  if (isSignedIn) return <Redirect href={next} />;
  return hasServer ? <>{children}</> : <Redirect href={{ pathname: '/server', params }} />;
}
