import { createMemoryDevice } from '../../dev/fakes/memoryDevice';
import { StorageError } from '../../src/domain/errors';
import { writeFileAtomically } from '../../src/storage/atomicWrite';

it.each(['writeFile', 'moveFile'])(
  'leaves only the previous file when %s fails',
  async (method) => {
    const { documentFiles } = createMemoryDevice();
    await writeFileAtomically(documentFiles, 'list.csv', 'previous');
    const expectedContents = new Map(documentFiles.contents);
    jest.spyOn(documentFiles, method).mockRejectedValue(new Error('ENOSPC'));

    await expect(writeFileAtomically(documentFiles, 'list.csv', 'next')).rejects.toThrow(
      StorageError,
    );

    expect(documentFiles.contents).toEqual(expectedContents);
  },
);
