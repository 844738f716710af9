export * from './client';
export * from './failureCause';
export * from './schemas';
