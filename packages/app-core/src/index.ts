export * from './outcome';
export type * from './phone';
export type * from './ports';
export type * from './state';
export type * from './views/types';
export * from './widget/snapshot';
