import type { World } from '../world';
import { Handset } from './handset';
import type { Outside } from './outside';

declare global {
  var outside: Outside;
  var world: World;
  /** The phone under test, with the app installed and not yet started. */
  var handset: Handset;
}

// Layout is native, so the list is given a screen to measure.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(64),
  };
});
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  globalThis.world = outside.newWorld();
  globalThis.handset = new Handset(world);
  process.env.EXPO_PUBLIC_SERVER_URL = world.server.url;
});

afterEach(async () => {
  handset.kill();
  await world.close();
});
