export * from './client';
export * from './geometry';
export * from './schemas';
