import path from 'node:path';

// This file and the bundle in dist/ are at the same depth, so both resolve to the same directories.
export const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');
export const WEB_BUILD_DIRECTORY = path.join(__dirname, '../../dist/web');
