import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Button, ErrorState, Loading } from '../../ui';
import { safePath } from './journey';
import { finishBrowserSignIn } from './provider-sign-in';
import { WelcomeScreen } from './welcome-screen';

export function SignInCallbackScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const { mutate, data: next, error } = useMutation({ mutationFn: finishBrowserSignIn });
  useEffect(() => mutate(code), [mutate, code]);
  if (next !== undefined) return <Redirect href={safePath(next)} />;
  return (
    <WelcomeScreen
      title="Signing in"
      footer={
        error && (
          <Button kind="primary" label="Back to sign in" onPress={() => router.dismissTo('/sign-in')} />
        )
      }
    >
      {error ? <ErrorState error={error} /> : <Loading />}
    </WelcomeScreen>
  );
}
