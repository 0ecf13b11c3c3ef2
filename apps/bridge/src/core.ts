export { startBridge, type Bridge, type BridgeStatus } from './bridge';
export type { Driver, DriverContext, DriverFactory } from './driver';
export type { Log } from './log';
export type { BridgePorts, BridgeStorage, Wifi, WifiResult } from './ports';
export { parseBridgeState, type BridgeState } from './state';
