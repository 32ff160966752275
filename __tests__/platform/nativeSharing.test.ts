import { Directory } from 'expo-file-system';
import { nativeSharing } from '../../src/platform/native/nativeSharing';

const mockSourceFile = { name: 'plan.pdf', copy: jest.fn() };

jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => mockSourceFile),
  Directory: { pickDirectoryAsync: jest.fn() },
}));

const FILE = { uri: 'file:///plan.pdf', mimeType: 'application/pdf' };

beforeEach(() => jest.clearAllMocks());

it('copies the file to the picked directory', async () => {
  const directory = { list: () => [] };
  Directory.pickDirectoryAsync.mockResolvedValue(directory);

  await nativeSharing.saveFile(FILE);

  expect(mockSourceFile.copy).toHaveBeenCalledWith(directory);
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'treats %s as a cancellation',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));

    await expect(nativeSharing.saveFile(FILE)).resolves.toBe('cancelled');
  },
);

it('never replaces a file of the same name', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue({ list: () => [{ name: 'plan.pdf' }] });

  await expect(nativeSharing.saveFile(FILE)).resolves.toBe('duplicateName');
  expect(mockSourceFile.copy).not.toHaveBeenCalled();
});
