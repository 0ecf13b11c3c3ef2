import type { Permission, Permissions } from '@smart-lock/access';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { Section, SwitchField, type Form } from '../../ui';

const PERMISSIONS: { name: Permission; label: string; detail: string }[] = [
  { name: 'proximityAllowed', label: 'Proximity unlock', detail: 'Sense may open the door as they arrive.' },
  { name: 'widgetAllowed', label: 'Widget', detail: 'One tap from their home screen.' },
  { name: 'remoteAllowed', label: 'Remote control', detail: 'From anywhere, through a bridge.' },
];

export function PermissionFields<Values extends Partial<Permissions>, Output>({
  form,
}: {
  form: Form<Values, Output>;
}): ReactElement {
  return (
    <Section title="Also allow" gap="none">
      {PERMISSIONS.map(({ name, ...words }) => (
        <SwitchField key={name} form={form} name={name as Path<Values>} {...words} />
      ))}
    </Section>
  );
}
