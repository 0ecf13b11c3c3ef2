import type { ProviderId, RouteInput, Routes } from '@smart-lock/api';
import { PhoneError } from '@smart-lock/app-core';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { z } from 'zod';
import { RETURN_TO, visitProvider } from '../../lib/provider-browser';
import { phone } from '../../platform/phone';
import { ports } from '../../platform/ports';

/** Kept on the device, because the app may be closed or reloaded while the provider's page shows. */
const ATTEMPT_KEY = 'provider-sign-in';
const attemptSchema = z.object({ ticket: z.string(), next: z.string() });

export const thisDevice = { name: ports.device.name, platform: ports.device.platform };

const failure = (message: string): PhoneError => new PhoneError('provider_sign_in', message);

async function finish(body: RouteInput<Routes['finishProviderSignIn']>['body']): Promise<void> {
  await phone.session.adopt(await phone.api.finishProviderSignIn({ body: { ...body, device: thisDevice } }));
}

export async function signInWithApple(): Promise<void> {
  const { ticket, nonce } = await phone.api.startProviderSignIn({ body: { provider: 'apple' } });
  const credential = await signInAsync({
    nonce,
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
  }).catch((error: { code?: string }) => {
    if (error.code === 'ERR_REQUEST_CANCELED') return undefined;
    throw failure("Apple couldn't sign you in. Try again, or use your email address.");
  });
  if (!credential?.identityToken) return;
  const name = [credential.fullName?.givenName, credential.fullName?.familyName].filter(Boolean).join(' ');
  await finish({ ticket, idToken: credential.identityToken, displayName: name || undefined });
}

export async function startBrowserSignIn(provider: ProviderId, next: string): Promise<void> {
  const { ticket, url } = await phone.api.startProviderSignIn({ body: { provider, returnTo: RETURN_TO } });
  if (url === null) throw failure('This way of signing in works only in the iPhone app.');
  await ports.secrets.set(ATTEMPT_KEY, JSON.stringify({ ticket, next }));
  await visitProvider(url);
}

/** Resolves with the path that the user was on their way to. */
export async function finishBrowserSignIn(code: string | undefined): Promise<string> {
  const stored = await ports.secrets.get(ATTEMPT_KEY);
  await ports.secrets.remove(ATTEMPT_KEY);
  if (stored === null) throw failure('This sign-in was not started on this device. Start again here.');
  if (code === undefined) throw failure('The sign-in was cancelled or refused.');
  const { ticket, next } = attemptSchema.parse(JSON.parse(stored));
  await finish({ ticket, code });
  return next;
}
