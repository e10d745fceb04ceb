import { build } from 'esbuild';
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

const { values } = parseArgs({ options: { jitless: { type: 'boolean' } } });

if (values.jitless) {
  // The TypeScript loader needs a JIT, so the tool is bundled first. Each run has its own file, as runs may overlap.
  const outfile = join(import.meta.dirname, '..', 'dist', `generate-${process.pid}.mjs`);
  await build({
    entryPoints: [join(import.meta.dirname, 'serve.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
  });
  const { status } = spawnSync(process.execPath, ['--jitless', outfile], { stdio: 'inherit' });
  rmSync(outfile);
  process.exitCode = status ?? 1;
} else {
  await import('./serve');
}
