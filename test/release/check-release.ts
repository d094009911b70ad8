// Exports the three release bundles and verifies their contents and the native configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/release-check';
const SERVER_DIRECTORY = 'server/dist';
const PUBLIC_URL = 'https://vilacopa.example';

function runExpo(args, publicUrl = PUBLIC_URL) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', PUBLIC_URL: publicUrl };
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readSources(sourceMapPath) {
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

function assertNoDevelopmentSources(bundleName, sources) {
  assert.ok(
    sources.includes('packages/engine/src/match/apply-command.ts'),
    `${bundleName} does not list the engine`,
  );
  assert.deepEqual(
    sources.filter((source) => /^(dev|test|bench)\//.test(source)),
    [],
  );
  console.log(`${bundleName}: ${sources.length} sources, none from dev/, test/ or bench/`);
}

function checkBundles() {
  const exportArguments = [
    'export',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  assert.throws(
    () => runExpo([...exportArguments, '--platform', 'android'], ''),
    /requires PUBLIC_URL/,
  );
  runExpo([...exportArguments, '--platform', 'all']);
  for (const platform of ['ios', 'android', 'web']) {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const sourceMaps = readdirSync(directory).filter((file) => file.endsWith('.map'));
    assertNoDevelopmentSources(
      platform,
      sourceMaps
        .flatMap((file) => readSources(path.join(directory, file)))
        .map((source) => source.replace(/^\//, '')),
    );
  }
  assertNoDevelopmentSources(
    'server',
    readSources(`${SERVER_DIRECTORY}/main.js.map`).map((source) =>
      path.posix.join(SERVER_DIRECTORY, source),
    ),
  );
}

function checkNativeConfiguration() {
  const { ios, android } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
    ._internal.modResults;
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
  assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
    'applinks:vilacopa.example',
  ]);
  // CAMERA is merged in from expo-image-picker's own manifest.
  const permissions = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  assert.deepEqual(
    permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort(),
    ['INTERNET', 'READ_EXTERNAL_STORAGE', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
  );
  console.log('The native configuration prompts only for the camera and photos');
}

checkBundles();
checkNativeConfiguration();
