export * from './figures';
export * from './identifiers';
export * from './inputs';
export * from './position';
