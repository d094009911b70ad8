import { readFile } from 'node:fs/promises';
import { transformFile } from '@swc/core';
import { build } from 'esbuild';

const readJson = async (file) => JSON.parse(await readFile(file, 'utf8'));
const { dependencies } = await readJson('package.json');
const { jsc } = await readJson('../.swcrc');

// Nest's dependency injection needs decorator metadata, which esbuild does not emit.
const swcPlugin = {
  name: 'swc',
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
      contents: (await transformFile(path, { jsc, swcrc: false, sourceMaps: 'inline' })).code,
    }));
  },
};

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The workspaces are TypeScript source, so they are inlined.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@vilacopa/')),
  plugins: [swcPlugin],
});
