/**
 * Usage: npm run screenshots -- [filter…] [--language fr|en]
 * A filter selects the scenes whose name or file name contains it.
 */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import type { Language } from '../../src/domain/settings';
import type { AppTarget } from '../preview/driver/runInApp';
import { serveBuild } from '../preview/server/serveBuild';
import { writeContactSheets } from './contactSheets';
import { runScene, type Scene } from './scene';

type SceneGroup = { name: string; scenes: Scene[] };

const LANGUAGES: Language[] = ['fr', 'en'];
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../output/screenshots');

function reportError(error: unknown): void {
  console.error(String(error));
  process.exitCode = 1;
}

async function loadSceneGroup(fileName: string, filters: string[]): Promise<SceneGroup> {
  const name = path.basename(fileName, '.ts');
  const { scenes }: Partial<SceneGroup> = await import(
    pathToFileURL(path.join(SCENES_DIRECTORY, fileName)).href
  );
  if (!scenes) throw new Error(`Scene file "${fileName}" must export "scenes"`);
  const isSelected = (scene: Scene): boolean =>
    filters.length === 0 || filters.some((filter) => `${name}/${scene.name}`.includes(filter));
  return { name, scenes: scenes.filter(isSelected) };
}

async function runSceneGroup({ name, scenes }: SceneGroup, target: AppTarget): Promise<void> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, target.language);
  const imagePaths: string[] = [];
  for (const scene of scenes) {
    const result = await runScene(scene, target, outputDirectory);
    imagePaths.push(...result.imagePaths);
    if (result.hasFailed) process.exitCode = 1;
  }
  const sheetPaths = await writeContactSheets(
    imagePaths,
    path.join(outputDirectory, 'sheets', name),
  );
  for (const sheetPath of sheetPaths) console.log(`Contact sheet: ${sheetPath}`);
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals: filters } = parseArgs({
    options: { language: { type: 'string' } },
    allowPositionals: true,
  });
  const languages = LANGUAGES.filter((language) => language === (values.language ?? language));
  if (languages.length === 0) {
    throw new Error(`--language must be fr or en, received "${values.language}"`);
  }

  const groups: SceneGroup[] = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY).filter((name) => name.endsWith('.ts'))) {
    const group = await loadSceneGroup(fileName, filters).catch(reportError);
    if (group && group.scenes.length > 0) groups.push(group);
  }
  if (groups.length === 0) throw new Error(`No scene matches the filters "${filters.join(' ')}"`);

  const server = await serveBuild();
  try {
    const browser = await server.getBrowser();
    for (const group of groups) {
      await Promise.all(
        languages.map((language) =>
          runSceneGroup(group, { browser, serverUrl: server.url, language }),
        ),
      );
    }
  } finally {
    await server.close();
  }
}

captureScreenshots().catch(reportError);
