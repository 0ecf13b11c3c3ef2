export * from './lock-rig';
export * from './radio-contract';
export * from './raw-client';
export * from './test-authority';
