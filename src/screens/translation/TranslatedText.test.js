import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServer, renderComponent } from '../../../dev/testing';
import { TranslatedText } from './TranslatedText';

async function showTranslation(translation) {
  const server = createFakeServer();
  server.on('getTranslation', translation);
  await renderComponent(
    <TranslatedText
      sourceType="message"
      sourceId="1"
      sourceLang="tr"
      texts={{ text: '18500 metre' }}
    />,
    { server },
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Show translation' }));
  await screen.findByText(translation.texts.text);
}

test('warns beside a translation that changed the numbers', async () => {
  await showTranslation({ texts: { text: '1850 metres' }, hasChangedNumbers: true });

  expect(screen.getByText(/The numbers differ/)).toBeOnTheScreen();
});

test('does not warn when the numbers are the same', async () => {
  await showTranslation({ texts: { text: '18500 metres' }, hasChangedNumbers: false });

  expect(screen.queryByText(/The numbers differ/)).not.toBeOnTheScreen();
});
