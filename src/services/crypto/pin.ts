import type { Security } from '../../domain/records';
import type { CryptoProvider } from '../../platform/types';
import { concatBytes } from '../bytes';
import { encodeUtf8 } from '../utf8';

const SALT_BYTE_COUNT = 16;

type PinCredential = Pick<Security, 'pinHash' | 'pinSalt' | 'pinLength'>;

async function hashPin(crypto: CryptoProvider, pin: string, pinSalt: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    concatBytes([crypto.decodeBase64(pinSalt), encodeUtf8(pin)]),
  );
  return crypto.encodeBase64(new Uint8Array(digest));
}

export async function createPinCredential(
  crypto: CryptoProvider,
  pin: string,
): Promise<PinCredential> {
  const pinSalt = crypto.encodeBase64(crypto.getRandomBytes(SALT_BYTE_COUNT));
  return { pinHash: await hashPin(crypto, pin, pinSalt), pinSalt, pinLength: pin.length };
}

export async function isCorrectPin(
  crypto: CryptoProvider,
  pin: string,
  credential: PinCredential,
): Promise<boolean> {
  return (await hashPin(crypto, pin, credential.pinSalt)) === credential.pinHash;
}
