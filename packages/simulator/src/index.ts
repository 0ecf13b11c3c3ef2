export * from './running-clock';
export * from './seeded-random';
export * from './skewed-clock';
export * from './virtual-clock';
