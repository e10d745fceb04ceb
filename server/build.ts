import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// core ships as TypeScript, so it goes into the bundle. Every other dependency is loaded from node_modules.
await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@elevenfold/core'),
});
