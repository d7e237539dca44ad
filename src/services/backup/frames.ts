// The lines after the header, as specified in docs/backup-format.md. Each is one encrypted chunk of a named entry.
import type { Bytes, CryptoProvider } from '../../platform/types';
import { concatBytes } from '../bytes';
import { decodeUtf8, encodeUtf8 } from '../utf8';
import { assertIntact, BackupError } from './BackupError';
import { decodeCanonicalBase64 } from './base64';
import type { BackupKey } from './header';

export const MAX_FRAME_LENGTH = 1_000_000;
/** Leaves room for the entry name, the nonce and the tag within `MAX_FRAME_LENGTH` characters of base64. */
export const MAX_CHUNK_BYTES = 749_000;
const LINE_FEED = 0x0a;

interface Frame {
  entryName: string;
  chunk: Bytes;
}

interface FramePosition {
  index: number;
  isLast: boolean;
}

/** Binds a frame to its file and position, so that a truncated, reordered or spliced file fails authentication. */
function buildAssociatedData({ headerLine }: BackupKey, { index, isLast }: FramePosition): string {
  return `${headerLine} ${index} ${isLast ? 'last' : 'more'}`;
}

export async function encryptFrame(
  crypto: CryptoProvider,
  key: BackupKey,
  position: FramePosition,
  { entryName, chunk }: Frame,
): Promise<string> {
  const plaintext = concatBytes([encodeUtf8(`${entryName}\n`), chunk]);
  return crypto.encodeBase64(
    await key.cipher.encrypt(plaintext, buildAssociatedData(key, position)),
  );
}

export async function decryptFrame(
  crypto: CryptoProvider,
  key: BackupKey,
  position: FramePosition,
  line: string,
): Promise<Frame> {
  const message = decodeCanonicalBase64(crypto, line);
  const plaintext = await key.cipher
    .decrypt(message, buildAssociatedData(key, position))
    .catch(() => {
      throw new BackupError('damaged', `frame ${position.index} fails authentication`);
    });
  const nameLength = plaintext.indexOf(LINE_FEED);
  assertIntact(nameLength > 0, `frame ${position.index} has no entry name`);
  return {
    entryName: decodeUtf8(plaintext.subarray(0, nameLength)),
    chunk: plaintext.subarray(nameLength + 1),
  };
}
