export * from './client';
export * from './edits';
export * from './schemas';
export * from './wardRanges';
