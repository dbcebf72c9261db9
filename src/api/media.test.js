import { createFakeFile, startRuntime } from '../../dev/testing';
import { uploadMedia } from './media';

test('an upload sends the file with its purpose and resolves the media', async () => {
  const { server, store } = await startRuntime();
  server.on('uploadMedia', { id: '42' });

  const media = await store.dispatch(
    uploadMedia(createFakeFile({ name: 'Устав.pdf' }), 'verification_document'),
  );

  const [{ body }] = server.getRequests('uploadMedia');
  expect([body.file.name, body.purpose]).toEqual(['Устав.pdf', 'verification_document']);
  expect(media.id).toBe('42');
});

test('an aborted upload rejects with cancelled', async () => {
  const { server, store } = await startRuntime();
  const controller = new AbortController();
  server.on('uploadMedia', () => controller.abort());

  const upload = store.dispatch(
    uploadMedia(createFakeFile(), 'product_photo', { signal: controller.signal }),
  );

  await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
});
