// Stands in for @dr.pogodin/react-native-fs, with the stricter behavior wherever Android and iOS differ.
import { dirname } from 'node:path/posix';
import { Platform } from 'react-native';

/** A null value is a directory. */
const entries = new Map<string, Buffer | null>();

const normalizePath = (path: string) => path.replace(/\/+/g, '/').replace(/\/$/, '');

function addDirectory(path: string) {
  for (let directory = normalizePath(path); directory !== '/'; directory = dirname(directory)) {
    entries.set(directory, null);
  }
}

function requireEntry(path: string) {
  if (!entries.has(normalizePath(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  return normalizePath(path);
}

function setContent(path: string, content: Buffer) {
  requireEntry(dirname(path));
  entries.set(path, content);
}

export function addFile(path: string, content: string) {
  addDirectory(dirname(path));
  setContent(normalizePath(path), Buffer.from(content));
}

export const getContent = (path: string) => entries.get(requireEntry(path))!;
export const listFilePaths = () => [...entries.keys()].filter(path => entries.get(path));

export const library = {
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  LibraryDirectoryPath: '/library',
  TemporaryDirectoryPath: Platform.OS === 'ios' ? '/tmp/' : '/caches',
  exists: async (path: string) => entries.has(normalizePath(path)),
  mkdir: jest.fn(async (path: string) => addDirectory(path)),
  stat: async (path: string) => ({ size: getContent(path).length }),
  readdir: jest.fn(async (path: string) => {
    const directory = requireEntry(path);
    const children = [...entries.keys()].filter(entry => dirname(entry) === directory);
    return children.map(child => child.slice(directory.length + 1));
  }),
  read: jest.fn(async (path: string, length: number, position: number, encoding: 'base64') => {
    const content = getContent(path);
    if (position >= content.length) {
      throw new Error(`position ${position} is past the end of ${path}`);
    }
    return content.toString(encoding, position, position + length);
  }),
  writeFile: async (path: string, text: string, encoding: 'base64') =>
    setContent(path, Buffer.from(text, encoding)),
  appendFile: jest.fn(async (path: string, text: string, encoding: 'base64') =>
    setContent(path, Buffer.concat([getContent(path), Buffer.from(text, encoding)])),
  ),
  async moveFile(sourcePath: string, targetPath: string) {
    if (entries.has(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
    setContent(targetPath, getContent(sourcePath));
    entries.delete(normalizePath(sourcePath));
  },
  async unlink(path: string) {
    const prefix = `${requireEntry(path)}/`;
    for (const entry of entries.keys()) {
      if (`${entry}/`.startsWith(prefix)) {
        entries.delete(entry);
      }
    }
  },
};

beforeEach(() => {
  entries.clear();
  jest.clearAllMocks();
});
