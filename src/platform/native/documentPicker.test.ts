import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { addFile, getContent, library, listFilePaths } from '../../../test/native/mocks/fileSystem';
import { pickFile, removePickerCopies, saveFile } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: 'all files' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('../../../test/native/mocks/fileSystem').library,
);
jest.mock('react-native-quick-base64', () =>
  jest.requireActual('../../../test/native/mocks/base64'),
);

const COPY_DIRECTORY = '/caches/3F2504E0-4F89-41D3-9A0C-0305E82C3301';
const CHOSEN_FILE = { uri: 'content://documents/17', name: 'Devolução 100%.pdf', size: 7 };

function failCopy() {
  keepLocalCopy.mockImplementation(async () => {
    addFile(`${COPY_DIRECTORY}/partial`, 'rec');
    return [{ status: 'error', copyError: 'No data was copied' }];
  });
}

describe('pickFile', () => {
  beforeEach(() => {
    pick.mockResolvedValue([CHOSEN_FILE]);
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
      addFile(`${COPY_DIRECTORY}/${fileName}`, 'receipt');
      return [{ status: 'success', localUri: `file://${COPY_DIRECTORY}/${fileName}` }];
    });
  });

  test("filters attachments by the platform's type names", async () => {
    await pickFile('attachment');

    expect(pick).toHaveBeenCalledWith({
      mode: 'import',
      type: Platform.select({
        android: ['application/pdf', 'text/xml', 'application/xml', 'image/jpeg', 'image/png'],
        ios: ['com.adobe.pdf', 'public.xml', 'public.jpeg', 'public.png'],
      }),
    });
  });

  test('offers every file without a filter', async () => {
    await pickFile('any');

    expect(pick).toHaveBeenCalledWith({ mode: 'import', type: ['all files'] });
  });

  test("returns the original name and a copy in the app's cache", async () => {
    const file = await pickFile('any');

    expect(file).toEqual({
      name: 'Devolução 100%.pdf',
      path: expect.stringMatching(/^\/caches\/sobra\/[\w-]+$/),
    });
    expect(String(getContent(file.path))).toBe('receipt');
  });

  test('takes a missing name from the URI', async () => {
    pick.mockResolvedValue([{ ...CHOSEN_FILE, name: null }]);

    expect(await pickFile('any')).toMatchObject({ name: '17' });
  });

  test('returns an empty file that the library refuses to copy', async () => {
    pick.mockResolvedValue([{ ...CHOSEN_FILE, size: 0 }]);
    failCopy();

    const file = await pickFile('any');

    expect(getContent(file.path)).toHaveLength(0);
  });

  test('rejects a failed copy and leaves no part of it', async () => {
    failCopy();

    await expect(pickFile('any')).rejects.toThrow('No data was copied');

    expect(listFilePaths()).toEqual([]);
  });

  test('resolves null on cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await pickFile('any')).toBeNull();
  });

  test('rejects on any other error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(pickFile('any')).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});

test('removePickerCopies removes the copies of an interrupted pick and nothing else', async () => {
  addFile(`${COPY_DIRECTORY}/copy`, 'receipt');
  addFile(`${library.TemporaryDirectoryPath}/br.com.sobra-Inbox/nota.pdf`, 'receipt');
  addFile('/caches/WebView/index', 'index');

  await removePickerCopies();

  expect(listFilePaths()).toEqual(['/caches/WebView/index']);
});

describe('saveFile', () => {
  const file = { path: '/caches/sobra/1/vendas.csv', mimeType: 'text/csv' };

  test('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await saveFile(file)).toBe('saved');
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///caches/sobra/1/vendas.csv'],
      fileName: 'vendas.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  test('reports cancellation', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await saveFile(file)).toBe('cancelled');
  });

  test('rejects when the library resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No output stream' }]);

    await expect(saveFile(file)).rejects.toThrow('No output stream');
  });
});
