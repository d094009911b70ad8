import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

export function startExpo(environment: NodeJS.ProcessEnv = {}): ChildProcess {
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', path.join(__dirname, '..'), '--port', EXPO_PORT],
    {
      stdio: 'inherit',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
    },
  );
}
