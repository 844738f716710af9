export * from './client';
export * from './quarantine';
export * from './schemas';
