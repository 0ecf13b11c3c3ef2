import { can, MAX_OFFLINE_DAYS } from '@smart-lock/access';
import { AUTO_RELOCK_MAX_SEC, lockChanges, type Lock, type LockChanges } from '@smart-lock/api';
import { plural } from '@smart-lock/app-core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { changesOf } from '../../lib/changes-of';
import { usePhone } from '../../lib/use-phone';
import { TYPE_NAMES } from '../../lib/words';
import { phone } from '../../platform/phone';
import {
  Row,
  Screen,
  Section,
  Slider,
  SubmitButton,
  Switch,
  Text,
  TextField,
  toast,
  useLeaveGuard,
  useSchemaForm,
  type Form,
} from '../../ui';
import { TimezoneSelect } from '../locks/timezone-select';
import { withLock, type LockScreenProps } from '../locks/with-lock';
import { NeedsInternet } from '../shell/needs-internet';
import { PartingActions } from './parting-actions';

const EDITED = { shouldDirty: true };

function settingsOf({ name, autoRelockSec, timezone, offlineAccessDays }: Lock): LockChanges {
  return { name, autoRelockSec, timezone, offlineAccessDays };
}

function describeSeconds(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return [minutes > 0 && `${minutes} min`, seconds % 60 > 0 && `${seconds % 60} s`].filter(Boolean).join(' ');
}

const RELOCK_WORDS = {
  bolt: {
    off: 'Off',
    hint: 'The door locks itself this long after an unlock. With a door sensor, it waits for the door to shut.',
  },
  access: {
    off: 'Standard',
    hint: 'How long the door stays released after an unlock. An access unit always relocks.',
  },
};

function SettingsFields({ lock, form }: { lock: Lock; form: Form<LockChanges> }): ReactElement {
  const { autoRelockSec = 0, timezone, offlineAccessDays = 1 } = useWatch({ control: form.control });
  const isOurs = lock.driver === null;
  const relock = RELOCK_WORDS[lock.type];
  return (
    <>
      <TextField form={form} name="name" label="Name" />
      {isOurs && (
        <Slider
          label="Auto-relock"
          min={0}
          max={AUTO_RELOCK_MAX_SEC}
          step={5}
          value={autoRelockSec}
          format={(seconds) => (seconds === 0 ? relock.off : `After ${describeSeconds(seconds)}`)}
          hint={relock.hint}
          onChange={(seconds) => form.setValue('autoRelockSec', seconds, EDITED)}
        />
      )}
      {isOurs && can(lock.role, 'setOfflineAccess') && (
        <Slider
          label="Offline access"
          min={1}
          max={MAX_OFFLINE_DAYS}
          step={1}
          value={offlineAccessDays}
          format={(days) => plural(days, 'day')}
          hint="How long you and admins without set hours can get in with no internet. A lost phone's key can last as long, until the lock hears of it."
          onChange={(days) => form.setValue('offlineAccessDays', days, EDITED)}
        />
      )}
      {can(lock.role, 'setTimezone') && (
        <TimezoneSelect
          value={timezone}
          hint="Schedules follow the clock at the lock."
          onChange={(zone) => form.setValue('timezone', zone, EDITED)}
        />
      )}
    </>
  );
}

function LockSettings({ view: { lock, confirmRemote } }: LockScreenProps): ReactElement {
  const online = usePhone((state) => state.online);
  const canConfigure = can(lock.role, 'configure');
  const form = useSchemaForm({
    schema: lockChanges,
    defaultValues: settingsOf(lock),
    onSubmit: async (values) => {
      await phone.locks.update(lock.id, changesOf(values, form.formState.defaultValues));
      form.reset(values);
      toast('Saved');
    },
  });
  useLeaveGuard(form.formState.isDirty);
  return (
    <Screen
      title="Lock settings"
      caption={lock.name}
      back={`/locks/${lock.id}`}
      footer={canConfigure && <SubmitButton form={form} label="Save" disabled={!online} />}
    >
      <NeedsInternet what="change this lock" />
      {canConfigure && <SettingsFields lock={lock} form={form} />}
      {canConfigure && lock.driver === null && lock.confirmedPolicyVersion < lock.policyVersion && (
        <Text variant="small" tone="open">
          The latest change has not reached the door yet. It will with the next phone or bridge that connects.
        </Text>
      )}
      {lock.remoteAllowed && (
        <Section title="On this phone" gap="none">
          <Switch
            label="Ask before unlocking from afar"
            value={confirmRemote}
            onChange={(asks) => phone.locks.setConfirmRemote(lock.id, asks)}
          />
        </Section>
      )}
      <Section title="This lock" gap="none">
        <Row
          title={lock.driver === null ? TYPE_NAMES[lock.type] : "Another maker's lock"}
          value={lock.driver === null ? lock.hardwareId : 'Through a bridge'}
        />
        <PartingActions lock={lock} />
      </Section>
    </Screen>
  );
}

export const LockSettingsScreen = withLock(LockSettings);
