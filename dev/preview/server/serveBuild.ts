import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnExpo } from './expoCli';
import { startServer, type PreviewServer } from './startServer';

async function exportBuild(outputDirectory: string): Promise<void> {
  const flags = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  const expo = spawnExpo({ name: 'export', flags, stdio: 'pipe' });
  let output = '';
  expo.stdout?.on('data', (chunk) => (output += chunk));
  expo.stderr?.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(expo, 'close');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}:\n${output}`);
}

/** Exports the production web build to a temporary directory, and serves it on a free port. */
export async function serveBuild(): Promise<PreviewServer> {
  const buildDirectory = mkdtempSync(path.join(tmpdir(), 'arpent-preview-'));
  process.once('exit', () => rmSync(buildDirectory, { recursive: true, force: true }));
  console.log('Building the preview…');
  await exportBuild(buildDirectory);
  return startServer({ buildDirectory });
}
