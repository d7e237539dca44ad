import { createFakeServices } from '../../../test/fakes/services';
import { listFilePaths, PDF_CONTENT } from '../../../test/refundFixtures';
import { encodeUtf8 } from '../utf8';
import { MAX_ATTACHMENT_BYTES } from './attachmentFiles';
import { pickAttachment } from './pickAttachment';

function preparePick(content: Uint8Array, name = 'nota.pdf') {
  const services = createFakeServices();
  services.documents.enqueuePick(name, content);
  return services;
}

function createPdf(byteCount: number) {
  const content = new Uint8Array(byteCount);
  content.set(PDF_CONTENT);
  return content;
}

test.each([
  ['picked', createPdf(MAX_ATTACHMENT_BYTES)],
  ['tooLarge', createPdf(MAX_ATTACHMENT_BYTES + 1)],
  ['empty', new Uint8Array()],
  ['unsupportedType', encodeUtf8('<html></html>')],
  ['heic', encodeUtf8('\x00\x00\x00\x18ftypheic')],
])('resolves %s and leaves no plaintext copy', async (expectedStatus, content) => {
  const services = preparePick(content);

  const { status } = await pickAttachment(services);

  expect(status).toBe(expectedStatus);
  expect(listFilePaths(services)).toEqual([]);
});

test('takes the type from the content, not from the name', async () => {
  expect(await pickAttachment(preparePick(PDF_CONTENT, 'foto.png'))).toMatchObject({
    attachment: { name: 'foto.png', mimeType: 'application/pdf' },
  });
});

test('does not read a file that is too large', async () => {
  const services = preparePick(createPdf(MAX_ATTACHMENT_BYTES + 1));
  const readBytes = jest.spyOn(services.fileSystem, 'readBytes');

  await pickAttachment(services);

  expect(readBytes).not.toHaveBeenCalled();
});

test('reports a cancelled pick', async () => {
  expect(await pickAttachment(createFakeServices())).toEqual({ status: 'cancelled' });
});

test('reports a failure of the picker', async () => {
  const services = createFakeServices();
  jest.spyOn(services.documents, 'pickFile').mockRejectedValue(new Error('provider crashed'));

  expect(await pickAttachment(services)).toEqual({ status: 'pickerFailed' });
});

test.each(['getSize', 'readBytes'] as const)('removes the copy when %s fails', async method => {
  const services = preparePick(PDF_CONTENT);
  jest.spyOn(services.fileSystem, method).mockRejectedValue(new Error('EIO'));

  expect(await pickAttachment(services)).toEqual({ status: 'unreadable' });
  expect(listFilePaths(services)).toEqual([]);
});

test('accepts the file when its copy cannot be removed', async () => {
  const services = preparePick(PDF_CONTENT);
  jest.spyOn(services.fileSystem, 'remove').mockRejectedValue(new Error('EBUSY'));

  expect((await pickAttachment(services)).status).toBe('picked');
});
