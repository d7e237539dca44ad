// The first line of a backup, as specified in docs/backup-format.md.
import type { Bytes, CryptoProvider, PlatformServices } from '../../platform/types';
import type { Cipher } from '../crypto/cipher';
import { decodeUtf8, encodeUtf8 } from '../utf8';
import { assertIntact, BackupError } from './BackupError';
import { decodeCanonicalBase64 } from './base64';
import { deriveCipher, type KeyParameters } from './passphrase';

const MAGIC = 'SOBRA-BACKUP';
const FORMAT_VERSION = 1;
const SALT_BYTE_COUNT = 16;
const KEY_CHECK_ASSOCIATED_DATA = 'key-check';
const MAX_HEADER_BYTES = 1_024;
/** Bounds the time that a file can make the key derivation take. */
const MAX_ITERATION_COUNT = 5_000_000;
/** Keeps every file position within a signed 32-bit integer. */
export const MAX_BACKUP_BYTES = 2_000_000_000;

export type BackupServices = Pick<PlatformServices, 'crypto' | 'fileSystem'>;

interface Header extends KeyParameters {
  /** Excludes the line feed. */
  line: string;
  keyCheck: Bytes;
}

/** A file whose header is valid. */
export interface BackupFile {
  path: string;
  size: number;
  header: Header;
}

/** What encrypting or decrypting the frames of one file needs. */
export interface BackupKey {
  cipher: Cipher;
  headerLine: string;
}

async function computeChecksum(crypto: CryptoProvider, fields: string[]): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', encodeUtf8(fields.join(' ')));
  return crypto.encodeBase64(new Uint8Array(digest));
}

export async function createBackupKey(
  crypto: CryptoProvider,
  passphrase: string,
  iterationCount: number,
): Promise<BackupKey> {
  const salt = crypto.getRandomBytes(SALT_BYTE_COUNT);
  const cipher = await deriveCipher(crypto, passphrase, { salt, iterationCount });
  const keyCheck = await cipher.encrypt(encodeUtf8(MAGIC), KEY_CHECK_ASSOCIATED_DATA);
  const fields = [
    MAGIC,
    String(FORMAT_VERSION),
    String(iterationCount),
    crypto.encodeBase64(salt),
    crypto.encodeBase64(keyCheck),
  ];
  return { cipher, headerLine: [...fields, await computeChecksum(crypto, fields)].join(' ') };
}

/** Rejects with `wrongPassphrase` unless `passphrase` opens the key check of `header`. */
export async function deriveBackupKey(
  crypto: CryptoProvider,
  passphrase: string,
  header: Header,
): Promise<BackupKey> {
  const cipher = await deriveCipher(crypto, passphrase, header);
  try {
    await cipher.decrypt(header.keyCheck, KEY_CHECK_ASSOCIATED_DATA);
  } catch {
    throw new BackupError('wrongPassphrase', 'passphrase does not decrypt header.keyCheck');
  }
  return { cipher, headerLine: header.line };
}

async function parseHeader(crypto: CryptoProvider, line: string): Promise<Header> {
  const fields = line.split(' ');
  const checksum = fields.pop();
  const [magic, versionText, iterationText, salt, keyCheck] = fields;
  assertIntact(magic === MAGIC, `the header must start with ${MAGIC}`);
  // Checked first, so that damage reads as neither a newer version nor a wrong passphrase.
  assertIntact(checksum === (await computeChecksum(crypto, fields)), 'header checksum mismatch');

  const formatVersion = Number(versionText);
  if (formatVersion !== FORMAT_VERSION) {
    throw new BackupError(
      formatVersion > FORMAT_VERSION ? 'newerVersion' : 'damaged',
      `formatVersion must be ${FORMAT_VERSION}, got ${versionText}`,
    );
  }
  const iterationCount = Number(iterationText);
  assertIntact(
    Number.isInteger(iterationCount) &&
      iterationCount >= 1 &&
      iterationCount <= MAX_ITERATION_COUNT,
    `iterationCount must be between 1 and ${MAX_ITERATION_COUNT}, got ${iterationText}`,
  );
  assertIntact(salt && keyCheck, 'the header lacks salt or keyCheck');
  return {
    line,
    iterationCount,
    salt: decodeCanonicalBase64(crypto, salt),
    keyCheck: decodeCanonicalBase64(crypto, keyCheck),
  };
}

/** Checks the size and the header of the file at `path`, reading at most `MAX_HEADER_BYTES`. */
export async function openBackupFile(
  { crypto, fileSystem }: BackupServices,
  path: string,
): Promise<BackupFile> {
  const size = await fileSystem.getSize(path);
  assertIntact(
    size > 0 && size <= MAX_BACKUP_BYTES,
    `size must be between 1 and ${MAX_BACKUP_BYTES} bytes, got ${size}`,
  );
  const length = Math.min(size, MAX_HEADER_BYTES);
  const [line = ''] = decodeUtf8(await fileSystem.readBytes(path, { position: 0, length })).split(
    '\n',
  );
  return { path, size, header: await parseHeader(crypto, line) };
}
