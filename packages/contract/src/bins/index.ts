export * from './client';
export * from './position';
export * from './schemas';
