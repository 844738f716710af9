import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, loadEnv } from 'vite';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const DEFAULT_API_PORT = '4000';

export default defineConfig(({ mode }) => {
  const apiPort = loadEnv(mode, REPOSITORY_DIRECTORY, 'PORT').PORT || DEFAULT_API_PORT;
  return {
    base: '/console/',
    clearScreen: false,
    plugins: [react()],
    server: {
      port: 5173,
      strictPort: true,
      proxy: { '^(?!/console([/?]|$))': `http://localhost:${apiPort}` },
    },
    build: {
      rolldownOptions: {
        output: {
          // Libraries change less often than the console, so browsers keep their chunks across releases.
          codeSplitting: {
            groups: [
              { name: 'react', test: /node_modules[\\/](react|react-dom|react-router)[\\/]/ },
              { name: 'leaflet', test: /node_modules[\\/]leaflet[\\/]/ },
              // The tag leaves a library that only a dynamic import needs in that import's chunk.
              { name: 'mantine', test: /node_modules[\\/]@mantine[\\/]/, tags: ['$initial'] },
              { name: 'icons', test: /node_modules[\\/]@phosphor-icons[\\/]/ },
              { name: 'vendor', test: /node_modules/, tags: ['$initial'] },
            ],
          },
        },
      },
    },
  };
});
