export * from './client';
export * from './datasets';
export * from './schemas';
