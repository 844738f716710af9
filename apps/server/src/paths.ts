import { fileURLToPath } from 'node:url';

// This file stays directly in src/, so that these paths also resolve from the compiled dist/main.js.
export const DATA_DIRECTORY = fileURLToPath(new URL('../data', import.meta.url));
export const CONSOLE_DIRECTORY = fileURLToPath(new URL('../../console/dist', import.meta.url));
