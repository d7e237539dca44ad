import { nodeCrypto } from '../../../test/fakes/services';
import { createPinCredential, isCorrectPin } from './pin';

test.each([
  ['0123', true],
  ['0124', false],
  ['123', false],
  ['01230', false],
])('the credential of 0123 checks %s as %s', async (pin, expected) => {
  const credential = await createPinCredential(nodeCrypto, '0123');

  expect(await isCorrectPin(nodeCrypto, pin, credential)).toBe(expected);
});

test('equal PINs get different hashes', async () => {
  const first = await createPinCredential(nodeCrypto, '0123');
  const second = await createPinCredential(nodeCrypto, '0123');

  expect(first.pinHash).not.toBe(second.pinHash);
});
