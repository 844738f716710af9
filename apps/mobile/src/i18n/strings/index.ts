// Each export's name is the first segment of its translation keys.
export * from './accounts';
export * from './bins';
export * from './city';
export * from './common';
export * from './complaints';
export * from './drafts';
export * from './errors';
export * from './health';
export * from './home';
export * from './location';
export * from './photos';
export * from './reporting';
export * from './sanitation';
export * from './sos';
export * from './tasks';
export * from './tax';
