export * from './client';
export * from './figures';
export * from './identifiers';
export * from './inputs';
export * from './position';
export * from './positionText';
export * from './resources';
