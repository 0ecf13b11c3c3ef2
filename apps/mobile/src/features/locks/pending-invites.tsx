import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useAction } from '../../lib/queries';
import { usePhone } from '../../lib/use-phone';
import { useServerInfo } from '../../lib/use-server-info';
import { phone } from '../../platform/phone';
import { Banner, Button, Row, Section } from '../../ui';

export function PendingInvites(): ReactElement | null {
  const invites = usePhone((state) => state.invites);
  const online = usePhone((state) => state.online);
  if (invites.length === 0) return null;
  return (
    <Section title="Invites" gap="none">
      {invites.map(({ id, name, inviterName, siteId }) => (
        <Row
          key={id}
          icon={siteId === null ? MailOpen : Building}
          tone="accent"
          title={name}
          detail={online ? `${inviterName} invited you` : `${inviterName} invited you. Go online to answer.`}
          href={`/invite/${id}`}
          disabled={!online}
        />
      ))}
    </Section>
  );
}

/** Stands in for the pending list until the address is confirmed. */
export function ConfirmAddressOffer(): ReactElement | null {
  const user = usePhone((state) => state.user);
  const online = usePhone((state) => state.online);
  const sendsMail = useServerInfo()?.sendsMail;
  const send = useAction(() => phone.api.sendConfirmation());
  if (!user || user.emailConfirmed || !sendsMail || !online) return null;
  if (send.isSuccess)
    return (
      <Banner tone="good" message="Email sent" detail={`Open the link that we sent to ${user.email}.`} />
    );
  return (
    <Row
      icon={Mail}
      title="Expecting an invite?"
      detail="Confirm your email address to see it in the app."
      end={
        <Button
          kind="quiet"
          size="compact"
          label="Confirm"
          spokenLabel="Confirm my address"
          busy={send.isPending}
          onPress={send.mutate}
        />
      }
    />
  );
}
