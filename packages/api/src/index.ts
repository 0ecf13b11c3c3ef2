export * from './accounts';
export * from './client';
export * from './doors';
export * from './errors';
export * from './people';
export * from './route';
export * from './routes';
