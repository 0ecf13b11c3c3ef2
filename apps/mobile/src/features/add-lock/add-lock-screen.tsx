import type { NearbyDevice } from '@smart-lock/app-core';
import Router from 'lucide-react-native/icons/router';
import { useState, type ReactElement } from 'react';
import { Row, Screen, Section } from '../../ui';
import { NeedsInternet } from '../shell/needs-internet';
import { ClaimForm } from './claim-form';
import { NearbyDevices } from './nearby-devices';

export function AddLockScreen(): ReactElement {
  const [picked, setPicked] = useState<NearbyDevice>();
  if (picked && picked.type !== 'bridge') {
    return (
      <ClaimForm
        hardwareId={picked.hardwareId}
        type={picked.type}
        onChooseAnother={() => setPicked(undefined)}
      />
    );
  }
  return (
    <Screen title="Add lock" caption="Step 1 of 2" back="/">
      <NeedsInternet what="add a lock" />
      <NearbyDevices kind="lock" onPick={setPicked} />
      <Section title="From another maker?" gap="none">
        <Row
          icon={Router}
          title="Add through a bridge"
          detail="Z-Wave, Matter, Nuki, Zigbee or Home Assistant"
          href="/bridges"
        />
      </Section>
    </Screen>
  );
}
