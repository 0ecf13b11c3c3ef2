import { z } from 'zod';
import { id, idParams, page, route, timestamp } from '../route';
import { currentPassword, devicePlatform, displayName, mailedCode, newPassword } from './fields';
import { userSchema } from './sign-in';

export const deviceSchema = z.object({
  id,
  name: z.string(),
  platform: devicePlatform.nullable(),
  /** The device that asked. */
  current: z.boolean(),
  createdAt: timestamp,
  lastSeenAt: timestamp,
});
export type Device = z.infer<typeof deviceSchema>;

export const updateProfileBody = z.object({ displayName });

// An account with no password proves itself by having signed in within the last few minutes.
export const changePasswordBody = z.object({ currentPassword: currentPassword.optional(), newPassword });
export const deleteAccountBody = z.object({ password: currentPassword.optional() });

export const profileRoutes = {
  getProfile: route({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in account',
    caller: 'user',
    response: userSchema,
  }),
  updateProfile: route({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your name',
    caller: 'user',
    body: updateProfileBody,
    response: userSchema,
  }),
  finishAccessReview: route({
    method: 'DELETE',
    path: '/me/access-review',
    summary: 'Say that you have reviewed access since the server was restored',
    caller: 'user',
    response: userSchema,
  }),
  changePassword: route({
    method: 'POST',
    path: '/me/password',
    summary: 'Change your password and sign out everywhere else',
    caller: 'user',
    body: changePasswordBody,
  }),
  sendConfirmation: route({
    method: 'POST',
    path: '/me/confirmation',
    summary: 'Mail a link that confirms your address',
    caller: 'user',
  }),
  confirmEmail: route({
    method: 'POST',
    path: '/me/confirm',
    summary: 'Confirm your address with the mailed code',
    caller: 'user',
    body: z.object({ code: mailedCode }),
    response: userSchema,
  }),
  listDevices: route({
    method: 'GET',
    path: '/me/devices',
    summary: 'List the devices that are signed in',
    caller: 'user',
    response: page(deviceSchema),
  }),
  removeDevice: route({
    method: 'DELETE',
    path: '/me/devices/:id',
    summary: 'Sign out a lost device and revoke its door keys',
    caller: 'user',
    params: idParams,
  }),
  exportAccount: route({
    method: 'GET',
    path: '/me/export',
    summary: 'Download everything that is stored about you',
    caller: 'user',
    download: 'application/json',
  }),
  deleteAccount: route({
    method: 'POST',
    path: '/me/delete',
    summary: 'Delete your account. Refused while you own a lock or a site',
    caller: 'user',
    body: deleteAccountBody,
  }),
};
