import { changePasswordBody } from '@smart-lock/api';
import type { ReactElement } from 'react';
import { usePhone } from '../../lib/use-phone';
import { phone } from '../../platform/phone';
import { Column, goBack, Screen, SubmitButton, Text, TextField, toast, useSchemaForm } from '../../ui';
import { PASSWORD_HINT } from '../auth/sign-up-screen';

export function PasswordScreen(): ReactElement {
  const user = usePhone((state) => state.user);
  const form = useSchemaForm({
    schema: changePasswordBody,
    defaultValues: { currentPassword: user?.hasPassword ? '' : undefined, newPassword: '' },
    onSubmit: async (body) => {
      await phone.api.changePassword({ body });
      if (user) phone.session.setUser({ ...user, hasPassword: true });
      toast('Password changed');
      goBack('/profile');
    },
  });
  return (
    <Screen
      title="Password"
      caption="Profile"
      back="/profile"
      footer={<SubmitButton form={form} label="Save password" />}
    >
      <Text tone="inkSoft">Your other devices will be signed out, and their door keys revoked.</Text>
      <Column>
        {user?.hasPassword && (
          <TextField
            form={form}
            name="currentPassword"
            label="Current password"
            kind="password"
            next="newPassword"
          />
        )}
        <TextField
          form={form}
          name="newPassword"
          label="New password"
          kind="newPassword"
          hint={PASSWORD_HINT}
        />
      </Column>
    </Screen>
  );
}
