export * from './appearance';
export * from './coastline';
export * from './colors';
export * from './metrics';
export * from './tones';
