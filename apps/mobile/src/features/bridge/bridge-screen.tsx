import { can } from '@smart-lock/access';
import type { Lock } from '@smart-lock/api';
import { plural } from '@smart-lock/app-core';
import Link from 'lucide-react-native/icons/link';
import Router from 'lucide-react-native/icons/router';
import Terminal from 'lucide-react-native/icons/terminal';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../lib/queries';
import { useNow, usePhone } from '../../lib/use-phone';
import { phone } from '../../platform/phone';
import { Banner, Button, Column, confirm, OfflineTag, Row, Screen, Section, Text } from '../../ui';
import { withLock, type LockScreenProps } from '../locks/with-lock';
import { NotificationsOffBanner } from '../profile/notifications-off-banner';
import { NeedsInternet } from '../shell/needs-internet';
import { BridgeDrawing, describeLastSeen } from './bridge-status';
import { LinkCodeSheet } from './link-code-sheet';
import { useBridges } from './use-bridges';

function Status({ bridge }: { bridge: NonNullable<Lock['bridge']> }): ReactElement {
  const now = useNow();
  return (
    <>
      <Column gap="none">
        <Text variant="state" tone={bridge.online ? 'good' : 'open'} role="status">
          {bridge.online ? 'Online' : 'Offline'}
        </Text>
        <Text variant="mono">{describeLastSeen(bridge, now)}</Text>
      </Column>
      {bridge.online ? (
        <Text tone="inkSoft">
          This door can be checked and locked from anywhere, and reports each use as it happens.
        </Text>
      ) : (
        <Banner
          tone="open"
          message="Check the bridge's power and Wi-Fi."
          detail="It reconnects by itself, and then sends what it has missed."
        />
      )}
    </>
  );
}

function OtherWays({ lock }: { lock: Lock }): ReactElement {
  const bridges = useBridges().data ?? [];
  const [isLinking, setLinking] = useState(false);
  const attach = useAction(async (bridgeId: string) => {
    await phone.api.attachBridge({ params: { id: lock.id }, body: { bridgeId } });
    await phone.locks.refresh();
  }, 'Bridge paired');
  return (
    <Section title="Other ways" gap="none">
      {bridges.map(({ id, hardwareId, lockIds }) => (
        <Row
          key={id}
          icon={Link}
          title="Use a bridge that you already have"
          detail={`${hardwareId} · serves ${plural(lockIds.length, 'lock')}. It must be in Bluetooth range of this one.`}
          disabled={attach.isPending}
          onPress={() => attach.mutate(id)}
        />
      ))}
      <Row
        icon={Terminal}
        title="Link with a code"
        detail="For a bridge that is already on your network."
        opens
        onPress={() => setLinking(true)}
      />
      {isLinking && <LinkCodeSheet lockId={lock.id} onClose={() => setLinking(false)} />}
    </Section>
  );
}

function OwnerAction({ lock }: { lock: Lock }): ReactElement {
  const online = usePhone((state) => state.online);
  const unpair = useAction(async () => {
    await phone.api.unpairBridge({ params: { id: lock.id } });
    await phone.locks.refresh();
  }, 'Bridge unpaired');
  const ask = async (): Promise<void> => {
    const agreed = await confirm({
      title: 'Unpair this bridge?',
      message: `${lock.name} will then work over Bluetooth alone.`,
      action: 'Unpair',
      danger: true,
    });
    if (agreed) unpair.mutate();
  };
  if (lock.driver !== null) return <Button icon={Router} label="Manage bridges" href="/bridges" />;
  if (lock.bridge)
    return (
      <Button kind="danger" label="Unpair bridge" disabled={!online} busy={unpair.isPending} onPress={ask} />
    );
  return (
    <Button kind="primary" label="Pair a bridge" disabled={!online} href={`/locks/${lock.id}/pair-bridge`} />
  );
}

function BridgeOfLock({ view: { lock, state } }: LockScreenProps): ReactElement {
  const online = usePhone((state) => state.online);
  const isOwner = can(lock.role, 'manageBridge');
  return (
    <Screen
      title="Bridge"
      caption={lock.name}
      back={`/locks/${lock.id}`}
      onRefresh={() => phone.locks.refresh()}
      actions={!online && <OfflineTag />}
      footer={isOwner && <OwnerAction lock={lock} />}
    >
      <NeedsInternet what="reach the bridge" />
      <BridgeDrawing state={state} online={lock.bridge?.online ?? false} />
      {lock.bridge ? (
        <Status bridge={lock.bridge} />
      ) : (
        <Column gap="sm">
          <Text variant="heading">No bridge yet</Text>
          <Text tone="inkSoft">
            A bridge stays near the door and on your Wi-Fi, so that you can check and lock it from anywhere.
            {!isOwner && " Only the lock's owner can pair one."}
          </Text>
        </Column>
      )}
      {lock.bridge && <NotificationsOffBanner />}
      {lock.driver !== null && (
        <Banner message="This lock is from another maker. It needs its bridge online, and has no auto-unlock." />
      )}
      {!lock.remoteAllowed && (
        <Banner message="Your key does not include remote control. It works at the door." />
      )}
      {isOwner && online && !lock.bridge && lock.driver === null && <OtherWays lock={lock} />}
    </Screen>
  );
}

export const BridgeScreen = withLock(BridgeOfLock);
