import { printToFileAsync } from 'expo-print';
import { nativePdfRenderer } from '../../src/platform/native/nativePdfRenderer';

const mockPrintedFile = { bytes: async () => new Uint8Array(), delete: jest.fn() };

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///print.pdf' })),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockPrintedFile) }));

beforeEach(() => jest.clearAllMocks());

it.each([
  ['portrait', { width: 595, height: 842 }],
  ['landscape', { width: 842, height: 595 }],
])('prints %s A4 without the system font scale', async (orientation, expectedSize) => {
  await nativePdfRenderer.renderPdf({ html: '', orientation });

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ ...expectedSize, textZoom: 100 }),
  );
});

it('deletes the temporary file of the print engine', async () => {
  await nativePdfRenderer.renderPdf({ html: '', orientation: 'portrait' });

  expect(mockPrintedFile.delete).toHaveBeenCalledTimes(1);
});
