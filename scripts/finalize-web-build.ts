// Adds the service worker and the precompressed files that the server sends.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { WEB_BUILD_DIRECTORY } from '../server/src/paths';

async function compressFile(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

async function finalizeWebBuild(): Promise<void> {
  await generateSW({
    globDirectory: WEB_BUILD_DIRECTORY,
    globPatterns: ['index.html', '_expo/**/*.js', '**/*.ttf', 'assets/assets/*.png'],
    // Expo exports the fonts under assets/node_modules, which the default would exclude.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/($|\?|app\/|c\/|i\/)/],
    swDest: path.join(WEB_BUILD_DIRECTORY, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
  });
  const files = await readdir(WEB_BUILD_DIRECTORY, { recursive: true });
  await Promise.all(
    files
      .filter((file) => /\.(js|ttf)$/.test(file))
      .map((file) => compressFile(path.join(WEB_BUILD_DIRECTORY, file))),
  );
}

void finalizeWebBuild();
