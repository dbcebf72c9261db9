import { screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { FormScreen, PhotosField } from '..';
import {
  createFakeFile,
  pressButton,
  pressControl,
  Refusal,
  renderComponent,
} from '../../../dev/testing';

function SampleForm({ onSave }) {
  const form = useForm({ defaultValues: { photos: [] } });
  const handleSubmit = ({ photos }) => onSave(photos.map(photo => photo.fileName));
  return (
    <FormScreen form={form} title="Sample" submitLabel="Save" onSubmit={handleSubmit}>
      <PhotosField name="photos" label="Photos" purpose="product_photo" />
    </FormScreen>
  );
}

const createMedia = ({ body: { file } }) => ({ id: file.name, fileName: file.name });

async function renderForm(onSave = jest.fn()) {
  const app = await renderComponent(<SampleForm onSave={onSave} />);
  app.server.on('uploadMedia', createMedia);
  return { ...app, onSave };
}

async function pickPhotos(platform, ...files) {
  platform.pickers.pickImages.mockResolvedValueOnce(files.map(file => createFakeFile(file)));
  await pressButton('Add photos');
  await pressControl('menuitem', 'Photo library');
}

test('photos are saved in the order in which they were picked', async () => {
  const { platform, onSave } = await renderForm();
  await pickPhotos(platform, { name: 'a.jpg' }, { name: 'b.jpg' });
  await screen.findByRole('button', { name: 'Photo 2 of 2' });

  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith(['a.jpg', 'b.jpg']);
});

test('a photo can be made the first', async () => {
  const { platform, onSave } = await renderForm();
  await pickPhotos(platform, { name: 'a.jpg' }, { name: 'b.jpg' });

  await pressButton('Photo 2 of 2');
  await pressControl('menuitem', 'Make it the first');
  await waitFor(() => expect(screen.queryByRole('menuitem')).not.toBeOnTheScreen());
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith(['b.jpg', 'a.jpg']);
});

test('an oversize photo is refused without a request', async () => {
  const { platform, server } = await renderForm();

  await pickPhotos(platform, { size: 11 * 1024 * 1024 });

  expect(await screen.findByText('The file is larger than 10 MB.')).toBeOnTheScreen();
  expect(server.getRequests('uploadMedia')).toEqual([]);
});

test('the submit button is disabled until a running upload is cancelled', async () => {
  const { platform, server } = await renderForm();
  server.on('uploadMedia', () => new Promise(() => {}));
  await pickPhotos(platform, { name: 'a.jpg' });
  await screen.findByRole('button', { name: 'Save', disabled: true });

  await pressButton('Cancel upload: a.jpg');

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a failed upload blocks the submit', async () => {
  const { platform, server, onSave } = await renderForm();
  server.fail('uploadMedia');
  await pickPhotos(platform, { name: 'a.jpg' });
  await screen.findByRole('button', { name: 'Upload again: a.jpg' });

  await pressButton('Save');

  expect(screen.getByText('Retry or remove the failed upload')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test('a failed upload can be retried', async () => {
  const { platform, server } = await renderForm();
  server.fail('uploadMedia');
  await pickPhotos(platform, { name: 'a.jpg' });
  await screen.findByRole('button', { name: 'Upload again: a.jpg' });
  server.on('uploadMedia', createMedia);

  await pressButton('Upload again: a.jpg');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('a retried photo keeps its position', async () => {
  const { platform, server, onSave } = await renderForm();
  server.on('uploadMedia', request => {
    if (request.body.file.name === 'a.jpg') {
      throw new Refusal({ status: 503, code: 'service_unavailable' });
    }
    return createMedia(request);
  });
  await pickPhotos(platform, { name: 'a.jpg' }, { name: 'b.jpg' });
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  server.on('uploadMedia', createMedia);

  await pressButton('Upload again: a.jpg');
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith(['a.jpg', 'b.jpg']);
});

test("the server's error for photoIds appears beside the photos", async () => {
  const fields = { photoIds: { code: 'too_few', limit: 1 } };
  await renderForm(() => Promise.reject({ code: 'validation_failed', fields }));

  await pressButton('Save');

  expect(screen.getByText('Choose at least 1')).toBeOnTheScreen();
});

test('a denied camera leads to the settings', async () => {
  const { platform } = await renderForm();
  platform.simulate.denyPermission('camera');

  await pressButton('Add photos');
  await pressControl('menuitem', 'Take a photo');
  await pressButton('Open settings');

  await waitFor(() => expect(platform.permissions.openSettings).toHaveBeenCalled());
});
