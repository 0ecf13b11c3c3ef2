import { lockName, type Lock } from '@smart-lock/api';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { feel } from '../../lib/haptics';
import { usePhone } from '../../lib/use-phone';
import { TYPE_NAMES } from '../../lib/words';
import { phone } from '../../platform/phone';
import {
  Banner,
  Button,
  Column,
  DoorSymbol,
  Field,
  messageOf,
  Row,
  Screen,
  Section,
  SubmitButton,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '../../ui';
import { NeedsInternet } from '../shell/needs-internet';

const schema = z.object({ name: lockName });

interface ClaimFormProps {
  hardwareId: string;
  type: Lock['type'];
  onChooseAnother: () => void;
}

export function ClaimForm({ hardwareId, type, onChooseAnother }: ClaimFormProps): ReactElement {
  const online = usePhone((state) => state.online);
  const home = useMutation({ mutationFn: () => phone.setup.locateHome() });
  const form = useSchemaForm({
    schema,
    defaultValues: { name: '' },
    onSubmit: async ({ name }) => {
      const lock = await phone.setup.claimLock({ hardwareId, name, home: home.data });
      feel('success');
      router.replace(`/locks/${lock.id}`);
    },
  });
  useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title="Name your lock"
      caption="Step 2 of 2"
      back="/"
      footer={<SubmitButton form={form} label="Claim lock" disabled={!online || home.isPending} />}
    >
      <NeedsInternet what="add a lock" />
      <TextField form={form} name="name" label="Name" placeholder="Front door" autoFocus />
      <Section title="Type" gap="none">
        <Row
          title={TYPE_NAMES[type]}
          detail={hardwareId}
          start={<DoorSymbol state="locked" size={36} />}
          end={
            <Button
              kind="quiet"
              size="compact"
              label="Change"
              spokenLabel="Change lock"
              onPress={onChooseAnother}
            />
          }
        />
      </Section>
      <Section title="Home position">
        <Field
          label="Home position"
          hideLabel
          hint="Sense uses it to notice when you come home. You can also set it later."
          error={home.error ? messageOf(home.error) : undefined}
        >
          <Column>
            {home.data ? (
              <Banner tone="good" message="Home is where you are standing now." />
            ) : (
              <Button
                icon={LocateFixed}
                label="Use my current position"
                busy={home.isPending}
                onPress={home.mutate}
              />
            )}
          </Column>
        </Field>
      </Section>
    </Screen>
  );
}
