import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');

/** With these, Expo makes no request and writes no TypeScript configuration. */
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

type ExpoCommand = {
  name: 'start' | 'export';
  flags: string[];
  environment?: Record<string, string>;
  stdio: StdioOptions;
};

/** Runs a command of the Expo CLI on the preview project. */
export function spawnExpo({ name, flags, environment, stdio }: ExpoCommand): ChildProcess {
  const env = { ...process.env, ...EXPO_ENVIRONMENT, ...environment };
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), name, ...flags], {
    cwd: PROJECT_ROOT,
    env,
    stdio,
  });
}
