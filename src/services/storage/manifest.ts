import { decodeJson, encodeJson } from './json';
import type { Row, SecureStore } from './secureStore';
import { concatBytes } from '../bytes';

const STORAGE_FORMAT_VERSION = 1;
export const MANIFEST_KEY = 'manifest';

/** A tuple, because every commit rewrites the location of every partition. */
type PartitionLocation = [commitId: string, rowCount: number];

/** The location of each live partition, by partition name. */
export type PartitionIndex = Record<string, PartitionLocation>;

export interface Manifest {
  partitions: PartitionIndex;
  /** The values of the partitions that have no rows of their own. */
  inlineValues: Record<string, unknown>;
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

export function buildManifestRow(manifest: Manifest): Row {
  return {
    key: MANIFEST_KEY,
    plaintext: encodeJson({ formatVersion: STORAGE_FORMAT_VERSION, ...manifest }),
  };
}

export async function readManifest(secureStore: SecureStore): Promise<Manifest> {
  const plaintext = concatBytes(await secureStore.readRows([MANIFEST_KEY]));
  const manifest = decodeJson(plaintext) as Manifest & { formatVersion: number };
  if (manifest.formatVersion !== STORAGE_FORMAT_VERSION) {
    throw new UnsupportedStorageVersionError(manifest.formatVersion);
  }
  return manifest;
}
