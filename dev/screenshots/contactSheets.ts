import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

const IMAGES_PER_SHEET = 4;
const IMAGE_HEIGHT_PX = 960;
const GAP_PX = 20;

async function writeContactSheet(imagePaths: string[], sheetPath: string): Promise<void> {
  const overlays: OverlayOptions[] = [];
  let left = GAP_PX;
  for (const imagePath of imagePaths) {
    const { data, info } = await sharp(imagePath)
      .resize({ height: IMAGE_HEIGHT_PX })
      .toBuffer({ resolveWithObject: true });
    overlays.push({ input: data, left, top: GAP_PX });
    left += info.width + GAP_PX;
  }
  const height = IMAGE_HEIGHT_PX + 2 * GAP_PX;
  await sharp({ create: { width: left, height, channels: 3, background: '#94a3b8' } })
    .composite(overlays)
    .toFile(sheetPath);
}

/** Replaces `outputDirectory` with sheets of four images side by side, and returns their paths. */
export async function writeContactSheets(
  imagePaths: string[],
  outputDirectory: string,
): Promise<string[]> {
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  const sheetPaths: string[] = [];
  for (let index = 0; index < imagePaths.length; index += IMAGES_PER_SHEET) {
    const sheetPath = path.join(outputDirectory, `${sheetPaths.length + 1}.png`);
    await writeContactSheet(imagePaths.slice(index, index + IMAGES_PER_SHEET), sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
