import { screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { DocumentsField, FormScreen, ImageField } from '..';
import { createFakeFile, pressButton, pressControl, renderComponent } from '../../../dev/testing';

function SampleForm({ defaultValue, onSave, children }) {
  const form = useForm({ defaultValues: { value: defaultValue } });
  return (
    <FormScreen
      form={form}
      title="Sample"
      submitLabel="Save"
      onSubmit={({ value }) => onSave(value)}
    >
      {children}
    </FormScreen>
  );
}

async function renderField(field, defaultValue) {
  const onSave = jest.fn();
  const app = await renderComponent(
    <SampleForm defaultValue={defaultValue} onSave={onSave}>
      {field}
    </SampleForm>,
  );
  app.server.on('uploadMedia', ({ body: { file } }) => ({
    id: file.name,
    fileName: file.name,
    url: `/media/${file.name}`,
  }));
  return { ...app, onSave };
}

describe('ImageField', () => {
  const field = <ImageField name="value" label="Logo" purpose="logo" />;

  test('a picked image replaces the current one', async () => {
    const { platform, onSave } = await renderField(field, { url: '/media/old' });
    platform.pickers.pickImages.mockResolvedValueOnce([createFakeFile({ name: 'new.jpg' })]);

    await pressButton(/^Logo: /);
    await pressControl('menuitem', 'Photo library');
    await waitFor(() =>
      expect(screen.getByTestId('platform-Image', { includeHiddenElements: true })).toHaveProp(
        'uri',
        '/media/new.jpg',
      ),
    );
    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ id: 'new.jpg' }));
  });

  test('a removed image is saved as null', async () => {
    const { onSave } = await renderField(field, { url: '/media/old' });

    await pressButton('Remove: Logo');
    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith(null);
  });
});

describe('DocumentsField', () => {
  const field = (
    <DocumentsField name="value" label="Documents" purpose="verification_document" maxCount={2} />
  );
  const createDocument = fileName => ({
    id: fileName,
    fileName,
    mimeType: 'application/pdf',
    size: 1,
  });

  test('a picked document follows the saved ones', async () => {
    const { platform, onSave } = await renderField(field, [createDocument('a.pdf')]);
    const file = createFakeFile({ name: 'Устав.pdf', mimeType: 'application/pdf' });
    platform.pickers.pickDocuments.mockResolvedValueOnce([file]);

    await pressButton('Add a file');
    await pressControl('menuitem', 'Choose a file');
    await screen.findByRole('button', { name: 'Remove: Устав.pdf' });
    await pressButton('Save');

    expect(onSave.mock.calls[0][0].map(media => media.fileName)).toEqual(['a.pdf', 'Устав.pdf']);
  });

  test('a document can be removed', async () => {
    const { onSave } = await renderField(field, ['a.pdf', 'b.pdf'].map(createDocument));

    await pressButton('Remove: a.pdf');
    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith([createDocument('b.pdf')]);
  });

  test('no document can be added beyond maxCount', async () => {
    await renderField(field, ['a.pdf', 'b.pdf'].map(createDocument));

    expect(screen.queryByRole('button', { name: 'Add a file' })).not.toBeOnTheScreen();
  });
});
