import { startTestServer } from '@smart-lock/server/testing';
import { World } from '../world';

export interface Outside {
  newWorld(): World;
  close(): Promise<void>;
}

export async function startOutside(): Promise<Outside> {
  const server = await startTestServer();
  return { newWorld: () => new World(server), close: () => server.close() };
}
