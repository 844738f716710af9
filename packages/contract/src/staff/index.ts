export * from './assignment';
export * from './client';
export * from './clusters';
export * from './corrections';
export * from './labels';
export * from './schemas';
export * from './suggestions';
