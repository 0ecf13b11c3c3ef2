import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { ports } from '../../platform/ports';
import { Button, Column, EmptyState, FORM_WIDTH, Screen, space, useColors } from '../../ui';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Nothing here" footer={<Button kind="primary" label="Go to Locks" href="/" />}>
      <EmptyState title="This link leads nowhere." detail="Check that you opened the whole link." />
    </Screen>
  );
}

/** Stands in for the whole app, navigator included, after an error in rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const backgroundColor = useColors().ground;
  useEffect(() => ports.telemetry.error(error), [error]);
  return (
    <Column grow justify="center" align="center" style={{ padding: space.xl, backgroundColor }}>
      <Column style={{ width: '100%', maxWidth: FORM_WIDTH }}>
        <EmptyState title="Something went wrong." detail="Your locks and keys are as they were.">
          <Button kind="primary" label="Try again" onPress={retry} />
        </EmptyState>
      </Column>
    </Column>
  );
}
