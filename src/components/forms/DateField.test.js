import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Modal } from 'react-native';

import { DateField, FormScreen } from '..';
import { pressButton, renderComponent } from '../../../dev/testing';

function SampleForm({ deadline, onSave, ...fieldProps }) {
  const form = useForm({ defaultValues: { deadline } });
  return (
    <FormScreen form={form} title="Sample" submitLabel="Save" onSubmit={values => onSave(values)}>
      <DateField name="deadline" label="Deadline" {...fieldProps} />
    </FormScreen>
  );
}

async function renderForm(props) {
  const onSave = jest.fn();
  await renderComponent(<SampleForm deadline="2030-03-10" onSave={onSave} {...props} />);
  return onSave;
}

async function pressDay(day) {
  // The calendar draws its months once it has been measured.
  const layout = { x: 0, y: 0, width: 390, height: 424 };
  screen
    .UNSAFE_getByType(Modal)
    .findAll(node => node.type === 'View' && node.props.onLayout)
    .forEach(view => fireEvent(view, 'layout', { nativeEvent: { layout } }));
  await userEvent.press(await screen.findByTestId(`react-native-paper-dates-day-2030-2-${day}`));
}

test('the chosen day is saved without a time', async () => {
  const onSave = await renderForm();
  await pressButton(/Deadline/);

  await pressDay(15);
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ deadline: '2030-03-15' });
});

test('a day before minDate cannot be chosen', async () => {
  const onSave = await renderForm({ minDate: '2030-03-08' });
  await pressButton(/Deadline/);

  await pressDay(7);
  await pressButton('Close');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ deadline: '2030-03-10' });
});

test('an optional date can be cleared', async () => {
  const onSave = await renderForm();
  await pressButton(/Deadline/);

  await pressButton('Clear');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ deadline: null });
});

test('a required date must be chosen', async () => {
  const onSave = await renderForm({ deadline: null, required: true });

  await pressButton('Save');

  expect(await screen.findByText('Choose a date')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});
