export * from './world';
export * from './world-bridge';
export * from './world-phone';
