import { startTestServer, type TestServer } from '@smart-lock/server/testing';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { World, type WorldOptions } from './world';

/** One server for the test file and a fresh world for each test. A bug that the app swallowed fails the test. */
export function worldForEachTest(onWorld: (world: World) => void, options?: WorldOptions): void {
  let server: TestServer;
  let world: World;
  beforeAll(async () => {
    server = await startTestServer();
  });
  beforeEach(() => onWorld((world = new World(server, options))));
  afterEach(async () => {
    const errors = world.phones.flatMap(({ device }) => device.telemetry.errors);
    await world.close();
    expect(errors).toEqual([]);
  });
  afterAll(() => server.close());
}
