import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfRenderer } from '../device';

/** A4 in points. Android mishandles the `orientation` option, so the sides are swapped instead. */
const PAGE_SIZES = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};

export const nativePdfRenderer: PdfRenderer = {
  async renderPdf({ html, orientation }) {
    const { uri } = await printToFileAsync({
      html,
      ...PAGE_SIZES[orientation],
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      // Otherwise Android applies the system font scale.
      textZoom: 100,
    });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
