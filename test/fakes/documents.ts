import type { OutgoingFile } from '../../src/platform/types';
import type { createFakeFileSystem } from './fileSystem';

type DeliveredFile = OutgoingFile & { bytes: Uint8Array };

/** `pickFile` returns the files passed to `enqueuePick`, then reports cancellation. Outgoing files are recorded. */
export function createFakeDocuments({
  files,
  cacheDirectory,
}: ReturnType<typeof createFakeFileSystem>) {
  const pendingPicks: { name: string; bytes: Uint8Array }[] = [];
  let pickCount = 0;

  function readOutgoingFile(file: OutgoingFile): DeliveredFile {
    const bytes = files.get(file.path);
    if (!bytes || !file.path.startsWith(`${cacheDirectory}/`)) {
      throw new Error(`path must name a file under ${cacheDirectory}, got ${file.path}`);
    }
    return { ...file, bytes };
  }

  const documents = {
    hasViewer: true,
    isSaveCancelled: false,
    viewedFiles: [] as DeliveredFile[],
    savedFiles: [] as DeliveredFile[],
    sharedFiles: [] as DeliveredFile[],
    enqueuePick(name: string, bytes: Uint8Array) {
      pendingPicks.push({ name, bytes });
    },
    async pickFile() {
      const pick = pendingPicks.shift();
      if (!pick) {
        return null;
      }
      pickCount += 1;
      const path = `${cacheDirectory}/picked-${pickCount}`;
      files.set(path, new Uint8Array(pick.bytes));
      return { path, name: pick.name };
    },
    async viewFile(file: OutgoingFile): Promise<'opened' | 'noViewer'> {
      if (!documents.hasViewer) {
        return 'noViewer';
      }
      documents.viewedFiles.push(readOutgoingFile(file));
      return 'opened';
    },
    async saveFile(file: OutgoingFile): Promise<'saved' | 'cancelled'> {
      if (documents.isSaveCancelled) {
        return 'cancelled';
      }
      documents.savedFiles.push(readOutgoingFile(file));
      return 'saved';
    },
    async shareFile(file: OutgoingFile) {
      documents.sharedFiles.push(readOutgoingFile(file));
    },
  };
  return documents;
}
