import { defineConfig } from 'vitest/config';

// The tests share no module state, and importing the package again for each file would triple the run time.
export default defineConfig({ test: { isolate: false } });
