export { distanceM, offsetBy } from '../geo';
export * from './memory';
export * from './virtual-device';
export type { Gps } from './virtual-location';
export type { TrayItem } from './virtual-tray';
