import { LOCK_NAME_MAX, lockName, type FoundDevice } from '@smart-lock/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { refreshQueries } from '../../lib/queries';
import { phone } from '../../platform/phone';
import { ports } from '../../platform/ports';
import { Banner, Sheet, SubmitButton, TextField, useSchemaForm } from '../../ui';

const schema = z.object({ name: lockName });

interface AddFoundLockProps {
  bridgeId: string;
  device: FoundDevice;
  onClose: () => void;
}

export function AddFoundLockSheet({ bridgeId, device, onClose }: AddFoundLockProps): ReactElement {
  const form = useSchemaForm({
    schema,
    defaultValues: { name: device.name.slice(0, LOCK_NAME_MAX) },
    onSubmit: async ({ name }) => {
      const body = { deviceId: device.deviceId, name, timezone: ports.device.timezone() };
      const lock = await phone.api.addBridgeLock({ params: { id: bridgeId }, body });
      await Promise.all([phone.locks.refresh(), refreshQueries()]);
      onClose();
      router.push(`/locks/${lock.id}`);
    },
  });
  return (
    <Sheet title="Name your lock" onClose={onClose} footer={<SubmitButton form={form} label="Add lock" />}>
      <TextField form={form} name="name" label="Name" />
      <Banner
        message="This lock needs the bridge online, and has no auto-unlock."
        detail="Sharing, schedules, activity, notifications and the widget all work through the bridge."
      />
    </Sheet>
  );
}
