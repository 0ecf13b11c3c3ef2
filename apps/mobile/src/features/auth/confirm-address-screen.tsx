import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, type ReactElement } from 'react';
import { usePhone } from '../../lib/use-phone';
import { phone } from '../../platform/phone';
import { Button, EmptyState, ErrorState, Loading } from '../../ui';
import { WelcomeScreen } from './welcome-screen';

const TITLE = 'Confirm your address';

function Confirming({ code }: { code: string }): ReactElement {
  const { mutate, data, error } = useMutation({
    mutationFn: async () => {
      const user = await phone.api.confirmEmail({ body: { code } });
      phone.session.setUser(user);
      await phone.locks.refresh();
      return user;
    },
  });
  useEffect(() => mutate(), [mutate]);
  return (
    <WelcomeScreen
      title={TITLE}
      footer={<Button kind="primary" label="Go to Locks" onPress={() => router.dismissTo('/')} />}
    >
      {data ? (
        <EmptyState
          icon={MailCheck}
          title="Address confirmed"
          detail={`Invites sent to ${data.email} now show on Locks.`}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={mutate} />
      ) : (
        <Loading label="Confirming" />
      )}
    </WelcomeScreen>
  );
}

export function ConfirmAddressScreen(): ReactElement {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const isSignedIn = usePhone((state) => state.user !== null);
  if (isSignedIn) return <Confirming key={code} code={code} />;
  const next = `/confirm?code=${encodeURIComponent(code)}`;
  return (
    <WelcomeScreen
      title={TITLE}
      footer={
        <>
          <Button
            kind="primary"
            label="Sign in"
            onPress={() => router.replace({ pathname: '/sign-in', params: { next } })}
          />
          <Button
            kind="quiet"
            label="Choose a new password"
            href={{ pathname: '/reset-password', params: { code } }}
          />
        </>
      }
    >
      <EmptyState
        icon={Mail}
        title="Sign in to finish"
        detail="If you forgot the password, or someone else made this account with your address, choose a new password. That signs everyone else out."
      />
    </WelcomeScreen>
  );
}
