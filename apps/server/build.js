import { build } from 'esbuild';
import { readFile } from 'node:fs/promises';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

// The workspace packages are TypeScript source, so they are compiled in. Every other dependency stays in node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/createAdmin.ts', 'src/features/imports/files/xlsxProcess.js'],
  outdir: 'dist',
  // main.js starts xlsxProcess.js from its own directory.
  entryNames: '[name]',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@civic/')),
  logLevel: 'info',
});
