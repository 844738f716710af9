export * from './client';
export * from './distance';
export * from './schemas';
