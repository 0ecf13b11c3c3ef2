import { useMutation } from '@tanstack/react-query';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServerInfo } from '../../lib/use-server-info';
import { Banner, Button, Caption, Column, messageOf, RADIUS, space, useScheme } from '../../ui';
import { signInWithApple, startBrowserSignIn } from './provider-sign-in';

const hasOwnSheet = (id: string): boolean => id === 'apple' && Platform.OS === 'ios';

export function ProviderButtons({ next }: { next: string }): ReactElement | null {
  const isDark = useScheme() === 'dark';
  const providers = useServerInfo()?.providers.filter(({ id, browser }) => browser || hasOwnSheet(id));
  const signIn = useMutation({ mutationFn: (begin: () => Promise<void>) => begin() });
  if (!providers?.length) return null;
  return (
    <Column gap="sm">
      {providers.map(({ id, name }) =>
        hasOwnSheet(id) ? (
          <AppleAuthenticationButton
            key={id}
            buttonType={AppleAuthenticationButtonType.CONTINUE}
            buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'WHITE_OUTLINE']}
            cornerRadius={RADIUS}
            style={{ height: 52 }}
            onPress={() => signIn.mutate(signInWithApple)}
          />
        ) : (
          <Button
            key={id}
            label={`Continue with ${name}`}
            disabled={signIn.isPending}
            onPress={() => signIn.mutate(() => startBrowserSignIn(id, next))}
          />
        ),
      )}
      {signIn.error && <Banner tone="danger" message={messageOf(signIn.error)} />}
      <Column style={{ paddingTop: space.lg }}>
        <Caption>Or with your email</Caption>
      </Column>
    </Column>
  );
}
