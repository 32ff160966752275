import sharp from 'sharp';
import { brandMark, colors } from '../src/theme';

const IMAGE_SIZE_PX = 1024;

const MARK_MARKUP = `
  <path d="${brandMark.filledPlotPath}" fill="${colors.gold}" />
  <path d="${brandMark.outlinePath}" fill="none" stroke="${colors.mint}"
    stroke-width="${brandMark.strokeWidth}" stroke-linejoin="round" />`;

/** `margin` is added around the mark's grid, in its units. */
function renderMark(margin: number): ReturnType<typeof sharp> {
  const side = brandMark.size + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}"
    height="${IMAGE_SIZE_PX}" viewBox="${-margin} ${-margin} ${side} ${side}">${MARK_MARKUP}</svg>`;
  return sharp(Buffer.from(svg));
}

async function generateIcons(): Promise<void> {
  // The App Store refuses an icon with an alpha channel.
  await renderMark(0).flatten({ background: colors.navy }).toFile('assets/icon.png');
  // Android masks everything outside the central 61 %.
  await renderMark(12).toFile('assets/adaptive-icon.png');
}

void generateIcons();
