import { INVITE_LIFETIME_DAYS } from '@smart-lock/api';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { canShare, copyText, shareText } from '../../lib/share';
import { useServerInfo } from '../../lib/use-server-info';
import { Banner, Button, Column, Drawing, Inline, QrCode, Text } from '../../ui';

/** An invite's single-use link, to hand over as a QR code or as text. */
export function InviteLink({ url, email }: { url: string; email: string }): ReactElement {
  const isMailed = useServerInfo()?.sendsMail ?? true;
  const terms = `It works once, for an account with that address, for ${INVITE_LIFETIME_DAYS} days.`;
  return (
    <Column>
      {isMailed ? (
        <Banner
          tone="good"
          message={`Invite emailed to ${email}`}
          detail={`You can also hand over the link yourself. ${terms}`}
        />
      ) : (
        <Banner
          tone="open"
          message={`This server sends no email, so give this link to ${email} yourself.`}
          detail={terms}
        />
      )}
      <Drawing>
        <QrCode value={url} label="The invite link as a QR code" />
      </Drawing>
      <Text variant="mono" selectable testID="invite-link">
        {url}
      </Text>
      <Inline>
        <Button
          icon={Copy}
          size="compact"
          label="Copy link"
          onPress={() => copyText(url)}
          style={{ flex: 1 }}
        />
        {canShare && (
          <Button
            icon={Share}
            size="compact"
            label="Share link"
            onPress={() => shareText(url)}
            style={{ flex: 1 }}
          />
        )}
      </Inline>
    </Column>
  );
}
