import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FileRow } from '..';
import { renderComponent } from '../../../dev/testing';

const PDF = { url: '/media/1', fileName: 'Устав.pdf', mimeType: 'application/pdf', size: 2048 };
const SPREADSHEET = {
  ...PDF,
  fileName: 'prices.xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

test('a PDF opens in the viewer under its own name', async () => {
  await renderComponent(<FileRow media={PDF} />);

  fireEvent.press(screen.getByText('Устав.pdf'));

  expect(await screen.findByRole('heading', { name: 'Устав.pdf' })).toBeOnTheScreen();
});

test('another type of file is shared', async () => {
  const { platform } = await renderComponent(<FileRow media={SPREADSHEET} />);

  fireEvent.press(screen.getByText('prices.xlsx'));

  await waitFor(() =>
    expect(platform.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'prices.xlsx' }),
    ),
  );
});

test('an expired link is explained', async () => {
  const { platform } = await renderComponent(<FileRow media={PDF} />);
  platform.files.download.mockRejectedValueOnce({ code: 'failed', status: 403 });

  fireEvent.press(screen.getByText('Устав.pdf'));

  expect(await screen.findByText(/The link to this file has expired/)).toBeOnTheScreen();
});
