export * from './describe';
export * from './grants';
export * from './intervals';
export * from './roles';
export * from './schedule';
export * from './zone';
