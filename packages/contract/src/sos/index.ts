export * from './client';
export * from './rules';
export * from './schemas';
