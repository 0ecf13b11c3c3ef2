import type { ReactElement } from 'react';
import { DoorSymbol, Inline, Text } from '../../ui';

export function Wordmark(): ReactElement {
  return (
    <Inline gap="md">
      <DoorSymbol state="locked" size={32} />
      <Text variant="heading">Smart Lock</Text>
    </Inline>
  );
}
