import { VIRTUAL_HOME } from '@smart-lock/app-core/testing';

export const PASSWORD = 'correct horse battery';

/** Set-up that is not the subject of a test goes straight to the app's core, through the same adapters. */
export const run = <Result>(work: () => Promise<Result>) => handset.during(() => world.run(work()));

export function signUp(): Promise<void> {
  handset.bringToFront();
  return run(() =>
    handset.phone.session.signUp({ email: handset.body.email, password: PASSWORD, displayName: 'Ada' }),
  );
}

export async function claim(name = 'Front') {
  const door = await world.addDoor();
  await run(() => handset.phone.permissions.requestBluetooth());
  const { id } = await run(() =>
    handset.phone.setup.claimLock({ hardwareId: door.hardwareId, name, home: VIRTUAL_HOME }),
  );
  return { door, lockId: id };
}

export async function ownLock() {
  await signUp();
  return claim();
}
