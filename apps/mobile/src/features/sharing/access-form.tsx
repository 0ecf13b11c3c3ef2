import { canManage } from '@smart-lock/access';
import { emailAddress, membershipChanges, type Lock } from '@smart-lock/api';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { phone } from '../../platform/phone';
import { Section, Segmented, useSchemaForm, type Form } from '../../ui';
import { PermissionFields } from './permission-fields';
import { problemWith, ScheduleFields } from './schedule-fields';

const accessSchema = z.object({ inviteEmail: emailAddress, ...membershipChanges.required().shape });
export type AccessValues = z.infer<typeof accessSchema>;

const ROLES = [
  { value: 'guest', label: 'Guest', detail: 'Locks and unlocks, and sees only their own activity.' },
  { value: 'admin', label: 'Admin', detail: 'Also invites guests, sees all activity and changes settings.' },
] as const;

/** The form behind both a new invite and an edit. */
export function useAccessForm(
  lock: Lock,
  defaultValues: AccessValues,
  onSubmit: (values: AccessValues) => Promise<void>,
): Form<AccessValues> {
  const schema = accessSchema.superRefine((values, context) => {
    const problem = problemWith(values, lock.timezone, phone.clock.now());
    if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
  });
  return useSchemaForm({ schema, defaultValues, onSubmit });
}

export function AccessFields({ lock, form }: { lock: Lock; form: Form<AccessValues> }): ReactElement {
  const [role, startsAt, endsAt, windows] = useWatch({
    control: form.control,
    name: ['role', 'startsAt', 'endsAt', 'windows'],
  });
  const edited = { shouldDirty: true };
  return (
    <>
      {canManage(lock.role, 'admin') && (
        <Segmented
          label="Role"
          options={ROLES}
          value={role}
          onChange={(chosen) => form.setValue('role', chosen, edited)}
        />
      )}
      <Section title="When">
        <ScheduleFields
          value={{ startsAt, endsAt, windows }}
          timezone={lock.timezone}
          onChange={(schedule) => {
            form.setValue('startsAt', schedule.startsAt, edited);
            form.setValue('endsAt', schedule.endsAt, edited);
            form.setValue('windows', schedule.windows, edited);
            form.clearErrors(['startsAt', 'endsAt', 'windows']);
          }}
        />
      </Section>
      <PermissionFields form={form} />
    </>
  );
}
