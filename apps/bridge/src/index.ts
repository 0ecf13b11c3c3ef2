export * from './core';
export { runBridge, type BridgeOptions } from './run';
