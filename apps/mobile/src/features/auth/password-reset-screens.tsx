import { forgotPasswordBody, resetPasswordBody } from '@smart-lock/api';
import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useState, type ReactElement } from 'react';
import { useServerInfo } from '../../lib/use-server-info';
import { phone } from '../../platform/phone';
import { Button, EmptyState, goBack, SubmitButton, Text, TextField, toast, useSchemaForm } from '../../ui';
import { useJourney } from './journey';
import { thisDevice } from './provider-sign-in';
import { PASSWORD_HINT } from './sign-up-screen';
import { WelcomeScreen } from './welcome-screen';

export function ForgotPasswordScreen(): ReactElement {
  const { email } = useJourney();
  const sendsMail = useServerInfo()?.sendsMail ?? true;
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm({
    schema: forgotPasswordBody,
    defaultValues: { email },
    onSubmit: async (body) => {
      await phone.api.requestPasswordReset({ body });
      setSentTo(body.email);
    },
  });
  const frame = { title: 'Forgot password', back: '/sign-in' };
  if (sendsMail && sentTo === undefined) {
    return (
      <WelcomeScreen {...frame} footer={<SubmitButton form={form} label="Send reset link" />}>
        <Text tone="inkSoft">We'll email you a link with which to choose a new one.</Text>
        <TextField form={form} name="email" label="Email" kind="email" />
      </WelcomeScreen>
    );
  }
  return (
    <WelcomeScreen {...frame} footer={<Button label="Back to sign in" onPress={() => goBack('/sign-in')} />}>
      {sendsMail ? (
        <EmptyState
          icon={MailCheck}
          title="Check your email"
          detail={`If ${sentTo} has an account, a link is on its way there.`}
        />
      ) : (
        <EmptyState
          icon={MailX}
          title="This server sends no email"
          detail="Ask the person who runs it to reset your password."
        />
      )}
    </WelcomeScreen>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useSchemaForm({
    schema: resetPasswordBody.pick({ password: true }),
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await phone.session.adopt(
        await phone.api.resetPassword({ body: { code, password, device: thisDevice } }),
      );
      toast('Password changed');
      router.replace('/');
    },
  });
  return (
    <WelcomeScreen
      title="Choose a new password"
      back="/"
      footer={
        <>
          <SubmitButton form={form} label="Save password" />
          {form.formState.errors.root && (
            <Button kind="quiet" label="Send me a new link" href="/forgot-password" />
          )}
        </>
      }
    >
      <Text tone="inkSoft">Every other device will be signed out, and its door keys revoked.</Text>
      <TextField form={form} name="password" label="New password" kind="newPassword" hint={PASSWORD_HINT} />
    </WelcomeScreen>
  );
}
