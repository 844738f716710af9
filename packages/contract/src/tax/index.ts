export * from './bills';
export * from './client';
export * from './schemas';
