export * from './firmware';
export * from './ports';
