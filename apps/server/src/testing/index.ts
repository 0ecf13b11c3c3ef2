export * from './doors';
export * from './postgres';
export * from './test-engine';
export * from './test-server';
