import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { DecimalField, FormScreen, SectorsField, TextField, UnitField } from '..';
import { renderComponent } from '../../../dev/testing';
import { i18n } from '../../i18n';

const VALID_VALUES = { title: 'Denim', quantity: '12', unit: 'metre', sectors: ['textiles'] };

function SampleForm({ values, onSubmit }) {
  const form = useForm({ defaultValues: { ...VALID_VALUES, ...values } });
  return (
    <FormScreen
      form={form}
      title="Sample"
      submitLabel="Publish"
      onSubmit={onSubmit}
      secondaryAction={{ label: 'Save draft', onSubmit, validate: false }}
    >
      <TextField name="title" label="Title" required />
      <DecimalField name="quantity" label="Quantity" kind="quantity" required />
      <UnitField name="unit" label="Unit" required />
      <SectorsField name="sectors" label="Sectors" required />
    </FormScreen>
  );
}

async function renderForm({ values, onSubmit = jest.fn() } = {}) {
  const { navigation } = await renderComponent(<SampleForm values={values} onSubmit={onSubmit} />);
  return { navigation, onSubmit };
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = name => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const replaceScreen = navigation =>
  act(async () => navigation.reset({ routes: [{ name: 'Component' }] }));

test('a blank required field blocks the submit', async () => {
  const { onSubmit } = await renderForm({ values: { title: '  ' } });

  await pressButton('Publish');

  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("a field's error follows a change of language", async () => {
  await renderForm({ values: { title: '' } });
  await pressButton('Publish');

  await act(() => i18n.changeLanguage('tr'));

  expect(screen.getByText(i18n.t('errors.fields.required'))).toBeOnTheScreen();
});

test('an action without validation submits an incomplete form', async () => {
  const { onSubmit } = await renderForm({ values: { title: '' } });

  await pressButton('Save draft');

  expect(onSubmit).toHaveBeenCalledWith({ ...VALID_VALUES, title: '' });
});

test('two presses in one frame submit once', async () => {
  const { onSubmit } = await renderForm();
  const button = screen.getByRole('button', { name: 'Publish' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('a failed submit shows the reason and keeps the input', async () => {
  await renderForm({ onSubmit: () => Promise.reject({ code: 'network_error' }) });
  typeText('Title', 'Felt');

  await pressButton('Publish');

  expect(screen.getByText('Check your connection and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Felt');
});

test("the server's field error appears beside its field", async () => {
  const error = { code: 'validation_failed', fields: { title: { code: 'too_long', limit: 3 } } };
  await renderForm({ onSubmit: () => Promise.reject(error) });

  await pressButton('Publish');

  expect(screen.getByText('Use at most 3 characters')).toBeOnTheScreen();
});

test('leaving with changes asks first and keeps the input', async () => {
  const { navigation } = await renderForm();
  await act(async () => typeText('Title', 'Felt'));

  await replaceScreen(navigation);
  await pressButton('Keep editing');

  await waitFor(() => expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Felt');
});

test('confirming the discard leaves the screen', async () => {
  const { navigation } = await renderForm();
  await act(async () => typeText('Title', 'Felt'));

  await replaceScreen(navigation);
  await pressButton('Discard');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue('Denim'));
});

test('leaving after a save does not ask', async () => {
  const { navigation } = await renderForm();
  typeText('Title', 'Felt');
  await pressButton('Publish');

  await replaceScreen(navigation);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Denim');
});

describe('DecimalField', () => {
  test('an ambiguous number is not submitted', async () => {
    const { onSubmit } = await renderForm();
    typeText('Quantity', '1.250');

    await pressButton('Publish');

    expect(screen.getByText('Which number do you mean?')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test.each(['1250', '1.25'])('the tapped reading %s is submitted', async reading => {
    const { onSubmit } = await renderForm();
    typeText('Quantity', '1,250');

    await pressButton(reading);
    await pressButton('Publish');

    expect(onSubmit).toHaveBeenCalledWith({ ...VALID_VALUES, quantity: reading });
  });

  test('a prefilled value is not asked about', async () => {
    const { onSubmit } = await renderForm({ values: { quantity: '1.125' } });

    await pressButton('Publish');

    expect(onSubmit).toHaveBeenCalledWith({ ...VALID_VALUES, quantity: '1.125' });
  });

  test.each([
    ['-5', 'Enter a number, such as 4.75'],
    ['0', 'Enter a number above 0'],
    ['0.0001', 'Use at most 3 decimal places'],
  ])('%s gets the error "%s"', async (text, expected) => {
    await renderForm();
    typeText('Quantity', text);

    await pressButton('Publish');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('SelectField', () => {
  test('the chosen option becomes the value', async () => {
    await renderForm();
    await pressButton('Unit: metre');

    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'tonne' })));

    expect(await screen.findByRole('button', { name: 'Unit: tonne' })).toBeOnTheScreen();
  });

  test('the search narrows a long list', async () => {
    await renderForm();
    await pressButton('Sectors: 1 selected');

    typeText('Search', 'LEATH');

    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  });

  test('no option can be added past the limit', async () => {
    await renderForm({ values: { sectors: ['textiles', 'food', 'metals', 'energy', 'mining'] } });

    await pressButton('Sectors: 5 selected');

    expect(screen.getByRole('checkbox', { name: 'Leather' })).toBeDisabled();
  });
});
