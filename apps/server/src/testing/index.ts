export * from './doors';
export * from './loopback';
export * from './postgres';
export * from './test-engine';
export * from './test-server';
