import { z } from 'zod';
import { id, route, timestamp } from '../route';
import {
  currentPassword,
  devicePlatform,
  displayName,
  emailAddress,
  mailedCode,
  newPassword,
} from './fields';

export const userSchema = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  emailConfirmed: z.boolean(),
  /** False for an account that has only ever signed in through a provider. */
  hasPassword: z.boolean(),
  /** The server was restored from a backup of this time, so this owner's later changes to access are lost. */
  reviewAccessSince: timestamp.optional(),
  createdAt: timestamp,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

/** How this sign-in appears in the list of devices. */
const device = z.object({ name: z.string().trim().min(1).max(200), platform: devicePlatform }).optional();
export type DeviceDescription = NonNullable<z.infer<typeof device>>;

export const signUpBody = z.object({ email: emailAddress, password: newPassword, displayName, device });
export const signInBody = z.object({ email: emailAddress, password: currentPassword, device });
export const forgotPasswordBody = z.object({ email: emailAddress });
export const resetPasswordBody = z.object({ code: mailedCode, password: newPassword, device });

export const providerId = z.enum(['apple', 'google', 'oidc']);
export type ProviderId = z.infer<typeof providerId>;

export const serverInfoSchema = z.object({
  product: z.literal('smart-lock'),
  publicUrl: z.string(),
  signup: z.enum(['open', 'invite']),
  /** Without mail, invites are shared as links and the operator resets passwords. */
  sendsMail: z.boolean(),
  /** `browser` is false where only the platform's own sheet can sign in (Apple). */
  providers: z.array(z.object({ id: providerId, name: z.string(), browser: z.boolean() })),
  /** The `applicationServerKey` for a Web Push subscription. */
  webPushKey: z.string(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

export const signInRoutes = {
  getServerInfo: route({
    method: 'GET',
    path: '/server',
    summary: 'Describe this server and its ways to sign in',
    caller: 'anyone',
    response: serverInfoSchema,
  }),
  signUp: route({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    caller: 'anyone',
    body: signUpBody,
    response: signedInSchema,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/signin',
    summary: 'Sign in with an email address and password',
    caller: 'anyone',
    body: signInBody,
    response: signedInSchema,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/signout',
    summary: 'Sign this device out and revoke its door keys',
    caller: 'user',
  }),
  requestPasswordReset: route({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a reset link. The answer is the same whether or not the address has an account',
    caller: 'anyone',
    body: forgotPasswordBody,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with the code from a reset or confirmation link, and sign out everywhere else',
    caller: 'anyone',
    body: resetPasswordBody,
    response: signedInSchema,
  }),
  startProviderSignIn: route({
    method: 'POST',
    path: '/auth/providers/start',
    summary: 'Begin signing in with Apple, Google or an OpenID Connect provider',
    caller: 'anyone',
    /** The browser comes back to `/app/signin-callback` (web) or `smartlock://signin-callback` (app). */
    body: z.object({ provider: providerId, returnTo: z.enum(['web', 'app']).default('app') }),
    response: z.object({
      /** Keep this on the device until the sign-in is finished. */
      ticket: z.string(),
      /** Pass this unchanged to a native sign-in sheet. */
      nonce: z.string(),
      /** Or open this in a browser, which returns with `?code=` or `?error=`. */
      url: z.string().nullable(),
    }),
  }),
  returnFromProvider: route({
    method: 'GET',
    path: '/auth/providers/callback',
    summary: 'The redirect URI to register with a provider. It sends the browser on to the app, with a 303',
    caller: 'anyone',
    query: z.object({
      state: z.string().max(200).optional(),
      code: z.string().max(4096).optional(),
      error: z.string().max(200).optional(),
    }),
  }),
  finishProviderSignIn: route({
    method: 'POST',
    path: '/auth/providers/finish',
    summary: "Sign in with a provider's ID token, or with the code that the browser brought back",
    caller: 'anyone',
    body: z
      .object({
        ticket: z.string().min(1).max(200),
        idToken: z.string().min(1).max(16_384).optional(),
        code: z.string().min(1).max(4096).optional(),
        /** Apple tells the name to the app alone, and only once. */
        displayName: displayName.optional(),
        device,
      })
      .refine((body) => (body.idToken === undefined) !== (body.code === undefined), {
        path: ['idToken'],
        error: 'Send either an ID token or a code.',
      }),
    response: signedInSchema,
  }),
};
