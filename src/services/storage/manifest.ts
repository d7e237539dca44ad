import { decodeUtf8, encodeUtf8 } from '../utf8';
import type { Row, SecureStore } from './secureStore';

const STORAGE_FORMAT_VERSION = 1;
export const MANIFEST_KEY = 'manifest';

/** A tuple, because every commit rewrites the location of every partition. */
export type PartitionLocation = [commitId: string, rowCount: number];

/** The location of each live partition, by partition name. */
export type PartitionIndex = Record<string, PartitionLocation>;

interface Manifest {
  formatVersion: number;
  partitions: PartitionIndex;
}

export class UnsupportedStorageVersionError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion must be ${STORAGE_FORMAT_VERSION}, got ${formatVersion}`);
    this.name = 'UnsupportedStorageVersionError';
  }
}

export function buildRowKey(partitionName: string, commitId: string, rowIndex: number): string {
  return `${partitionName}/${commitId}/${rowIndex}`;
}

export function listRowKeys(
  partitionName: string,
  [commitId, rowCount]: PartitionLocation,
): string[] {
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    buildRowKey(partitionName, commitId, rowIndex),
  );
}

export function buildManifestRow(partitions: PartitionIndex): Row {
  const manifest: Manifest = { formatVersion: STORAGE_FORMAT_VERSION, partitions };
  return { key: MANIFEST_KEY, plaintext: encodeUtf8(JSON.stringify(manifest)) };
}

export async function readPartitionIndex(secureStore: SecureStore): Promise<PartitionIndex> {
  const plaintexts = await secureStore.readRows([MANIFEST_KEY]);
  const manifest: Manifest = JSON.parse(plaintexts.map(decodeUtf8).join(''));
  if (manifest.formatVersion !== STORAGE_FORMAT_VERSION) {
    throw new UnsupportedStorageVersionError(manifest.formatVersion);
  }
  return manifest.partitions;
}
