import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { StorageError } from '../../domain/errors';
import type { Sharing } from '../device';

/** The codes with which Android and iOS reject when the user closes the picker. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const nativeSharing: Sharing = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  async saveFile({ uri }) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    const file = new File(uri);
    if (directory.list().some((entry) => entry.name === file.name)) return 'duplicateName';
    try {
      await file.copy(directory);
    } catch (error) {
      throw new StorageError(directory.uri, error);
    }
    return 'saved';
  },
};
