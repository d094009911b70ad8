import { readFile } from 'node:fs/promises';
import { build } from 'esbuild';
import swc from 'unplugin-swc';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The workspaces are TypeScript source, so they are inlined.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@vilacopa/')),
  // Nest's dependency injection needs decorator metadata, which esbuild does not emit.
  plugins: [swc.esbuild({ module: { type: 'es6' } })],
});
