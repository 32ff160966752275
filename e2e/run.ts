/**
 * Usage: npm run test:e2e -- [filter…]
 * A filter selects the test files whose name contains it.
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { serveBuild } from '../dev/preview/server/serveBuild';

const NODE_FLAGS = ['--import=tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];

async function runTests(filters: string[]): Promise<number> {
  const testPaths = readdirSync(__dirname)
    .filter((name) => name.endsWith('.test.ts'))
    .filter((name) => filters.length === 0 || filters.some((filter) => name.includes(filter)))
    .map((name) => path.join(__dirname, name));
  if (testPaths.length === 0) {
    throw new Error(`No test file matches the filters "${filters.join(' ')}"`);
  }

  const server = await serveBuild();
  const env = { ...process.env, PREVIEW_URL: server.url };
  const runner = spawn(process.execPath, [...NODE_FLAGS, ...testPaths], { env, stdio: 'inherit' });
  const [exitCode] = await once(runner, 'exit');
  await server.close();
  return exitCode ?? 1;
}

runTests(process.argv.slice(2)).then(
  (exitCode) => (process.exitCode = exitCode),
  (error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
  },
);
