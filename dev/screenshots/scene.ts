import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Driver } from '../preview/driver/driver';
import { runInApp, type AppOptions, type AppTarget } from '../preview/driver/runInApp';

export type SceneDriver = Driver & {
  /** Waits for the screen to settle, and writes `<name>.png`. */
  capture(name: string): Promise<void>;
  /** Writes the PDF that is open in the viewer as `<name>.pdf` and `<name>-page-N.png`. */
  capturePdf(name: string): Promise<void>;
};

/** Each file of scenes/ exports `scenes: Scene[]`. */
export type Scene = AppOptions & { name: string; run(app: SceneDriver): Promise<void> };

const PDF_RESOLUTION_DPI = 110;

function renderPdfPages(bytes: Buffer, outputDirectory: string, name: string): string[] {
  const pdfPath = path.join(outputDirectory, `${name}.pdf`);
  const pagePrefix = path.join(outputDirectory, `${name}-page`);
  const listPagePaths = (): string[] =>
    readdirSync(outputDirectory)
      .map((fileName) => path.join(outputDirectory, fileName))
      .filter((filePath) => filePath.replace(/-\d+\.png$/, '') === pagePrefix);

  for (const stalePath of listPagePaths()) rmSync(stalePath);
  writeFileSync(pdfPath, bytes);
  execFileSync('pdftoppm', ['-png', '-r', String(PDF_RESOLUTION_DPI), pdfPath, pagePrefix]);
  return listPagePaths().sort();
}

/** Never rejects: a failure is logged, and the screen at that moment is saved. */
export async function runScene(
  scene: Scene,
  target: AppTarget,
  outputDirectory: string,
): Promise<{ imagePaths: string[]; hasFailed: boolean }> {
  const imagePaths: string[] = [];
  const failureImagePath = path.join(outputDirectory, `${scene.name}.failed.png`);
  mkdirSync(outputDirectory, { recursive: true });
  rmSync(failureImagePath, { force: true });

  const runSteps = (app: Driver): Promise<void> =>
    scene.run({
      ...app,
      async capture(name) {
        const imagePath = path.join(outputDirectory, `${name}.png`);
        await app.waitUntilIdle();
        await app.page.screenshot({ path: imagePath });
        imagePaths.push(imagePath);
      },
      async capturePdf(name) {
        imagePaths.push(...renderPdfPages(await app.readOpenPdf(), outputDirectory, name));
      },
    });

  try {
    await runInApp(target, { ...scene, failureImagePath }, runSteps);
    console.log(`PASS ${target.language} ${scene.name}`);
    return { imagePaths, hasFailed: false };
  } catch (error) {
    console.error(`FAIL ${target.language} ${scene.name}: see ${failureImagePath}\n${error}`);
    return { imagePaths, hasFailed: true };
  }
}
