import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ScanButton } from '../../lib/scan-button';
import { usePhone } from '../../lib/use-phone';
import { useServerInfo } from '../../lib/use-server-info';
import { hostOf } from '../../lib/words';
import { phone } from '../../platform/phone';
import {
  Column,
  confirm,
  Drawing,
  QrCode,
  Section,
  SubmitButton,
  Text,
  TextField,
  toast,
  useSchemaForm,
} from '../../ui';
import { useJourney } from './journey';
import { WelcomeScreen } from './welcome-screen';

const schema = z.object({ address: z.string().trim().min(1, "Enter your server's address.") });

function confirmLeaving(serverUrl: string): Promise<boolean> {
  return confirm({
    title: 'Change server?',
    message: `You will be signed out of ${hostOf(serverUrl)}, and this phone will stop opening its doors.`,
    action: 'Change server',
    danger: true,
  });
}

export function ServerScreen(): ReactElement {
  const { address = '' } = useLocalSearchParams<{ address?: string }>();
  const { next } = useJourney();
  const serverUrl = usePhone((state) => state.serverUrl);
  const isSignedIn = usePhone((state) => state.user !== null);
  const publicUrl = useServerInfo()?.publicUrl ?? serverUrl;
  const form = useSchemaForm({
    schema,
    defaultValues: { address },
    onSubmit: async (chosen) => {
      if (isSignedIn && !(await confirmLeaving(serverUrl))) return;
      await phone.session.changeServer(chosen.address);
      toast(`Connected to ${hostOf(phone.store.getState().serverUrl)}`);
      if (router.canDismiss()) router.dismissAll();
      router.replace(next);
    },
  });
  return (
    <WelcomeScreen
      title="Server"
      back={serverUrl ? '/' : undefined}
      footer={<SubmitButton form={form} label="Connect" />}
    >
      <Text tone="inkSoft">
        Your locks and accounts live on a server that you, your family or your building run. Its owner can
        give you its address.
      </Text>
      <Column gap="md">
        <TextField
          form={form}
          name="address"
          label="Server address"
          kind="url"
          placeholder="locks.example.com"
        />
        <ScanButton onScanned={(text) => form.setValue('address', text, { shouldValidate: true })} />
      </Column>
      {serverUrl !== '' && (
        <Section title="In use now" gap="sm">
          <Drawing>
            <QrCode value={publicUrl} label="This server's address as a QR code" />
          </Drawing>
          <Text variant="mono" tone="ink" selectable>
            {publicUrl}
          </Text>
          <Text variant="small">Scan this in the app on another phone to use the same server.</Text>
        </Section>
      )}
    </WelcomeScreen>
  );
}
