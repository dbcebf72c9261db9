import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeServer, pressButton, renderComponent, renderScreen } from '../../../dev/testing';
import { Button } from '../../components';
import { i18n } from '../../i18n';
import { useReport } from '../reports/useReport';
import { ModerationCard } from './ModerationCard';

const MODERATOR = { roles: ['member', 'moderator'] };
const PENDING_CASE = { status: 'pending', version: 2, taxNumber: '1234567890', isOwnCase: false };

async function submitSheet() {
  await userEvent.press(await screen.findByTestId('submit-button'));
}

async function submitAndCloseSheet() {
  await submitSheet();
  await waitFor(() => expect(screen.queryByTestId('submit-button')).not.toBeOnTheScreen());
}

async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

describe('the Report sheet', () => {
  function ReportButton() {
    const report = useReport();
    return (
      <Button
        label="Open"
        onPress={() => {
          report({ targetType: 'post', targetId: '7' });
        }}
      />
    );
  }

  async function openSheet() {
    const { server } = await renderComponent(<ReportButton />);
    await pressButton('Open');
    return server;
  }

  async function chooseReason() {
    await userEvent.press(await screen.findByRole('radio', { name: 'Fraud or scam' }));
  }

  test('sends the target, the reason and the details', async () => {
    const server = await openSheet();

    await chooseReason();
    await fillField('Details', 'Asks for a deposit');
    await submitAndCloseSheet();

    expect(server.getRequests('createReport').map(request => request.body)).toEqual([
      { targetType: 'post', targetId: '7', reason: 'fraud', comment: 'Asks for a deposit' },
    ]);
  });

  test('asks for a reason before it sends', async () => {
    const server = await openSheet();

    await submitSheet();

    expect(await screen.findByText('Choose an option')).toBeOnTheScreen();
    expect(server.getRequests('createReport')).toEqual([]);
  });

  test('keeps the input when the request fails', async () => {
    const server = await openSheet();
    server.fail('createReport');

    await chooseReason();
    await fillField('Details', 'Asks for a deposit');
    await submitSheet();

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Asks for a deposit')).toBeOnTheScreen();
  });
});

describe('the row in Profile', () => {
  test('shows a moderator how many cases wait', async () => {
    const server = createFakeServer();
    server.on('getQueueCounts', { verification: 2, certificate: 1, organisation: 0, report: 4 });

    await renderComponent(<ModerationCard />, { account: MODERATOR, server });

    expect(await screen.findByText('7 cases are waiting')).toBeOnTheScreen();
  });

  test('is hidden from a member', async () => {
    const { server } = await renderComponent(<ModerationCard />, {
      account: { roles: ['member'] },
    });

    expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();
    expect(server.getRequests('getQueueCounts')).toEqual([]);
  });
});

test('a queue that opens again loses the cases that another moderator decided', async () => {
  const server = createFakeServer();
  server.on('listVerificationCases', { items: [{ company: { name: 'Bursa Tekstil' } }] });
  const params = { category: 'verification' };
  const { navigation } = await renderScreen('ModerationQueue', {
    params,
    account: MODERATOR,
    server,
  });
  await screen.findByText('Bursa Tekstil');
  await pressButton('Back');
  server.on('listVerificationCases', { items: [] });

  await act(async () => navigation.navigate('ModerationQueue', params));

  await waitFor(() => expect(screen.queryByText('Bursa Tekstil')).not.toBeOnTheScreen());
  expect(server.getRequests('listVerificationCases')).toHaveLength(2);
});

describe('a verification case', () => {
  async function renderCase(values) {
    const server = createFakeServer();
    server.on('getVerificationCase', { ...PENDING_CASE, ...values });
    await renderScreen('VerificationCase', { params: { caseId: '5' }, account: MODERATOR, server });
    return server;
  }

  test('a rejection needs a reason', async () => {
    const server = await renderCase();

    await pressButton('Reject');
    await submitSheet();

    expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
    expect(server.getRequests('decideVerificationCase')).toEqual([]);
  });

  test('a decision names the version that was shown', async () => {
    const server = await renderCase();

    await pressButton('Reject');
    await fillField('Reason', 'The scan is unreadable');
    await submitAndCloseSheet();

    expect(server.getRequests('decideVerificationCase')[0].body).toEqual({
      version: 2,
      outcome: 'rejected',
      reason: 'The scan is unreadable',
    });
  });

  test('a conflict shows the new version with a warning', async () => {
    const server = await renderCase();
    await pressButton('Approve');
    server.fail('decideVerificationCase', { status: 409, code: 'case_changed' });
    server.on('getVerificationCase', { ...PENDING_CASE, version: 3, taxNumber: '999999' });

    await submitAndCloseSheet();

    expect(await screen.findByText('999999')).toBeOnTheScreen();
    expect(screen.getByText(/This case changed while you were reading it/)).toBeOnTheScreen();
  });

  test("the moderator's own case has no decision buttons", async () => {
    await renderCase({ isOwnCase: true });

    expect(await screen.findByText(/another moderator must decide it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
  });

  test('other companies with the tax number are listed', async () => {
    await renderCase({ sameTaxNumberCompanies: [{ name: 'Bursa Tekstil' }] });

    expect(await screen.findByText('Same tax number')).toBeOnTheScreen();
    expect(screen.getByText('Bursa Tekstil')).toBeOnTheScreen();
  });
});

test('upholding a report can suspend its author', async () => {
  const server = createFakeServer();
  server.on('getReportCase', {
    id: '9',
    status: 'open',
    version: 3,
    author: { name: 'Orhan Kaya' },
    canSuspendAuthor: true,
    isOwnCase: false,
  });
  await renderScreen('ReportCase', { params: { caseId: '9' }, account: MODERATOR, server });

  await pressButton('Uphold');
  await fillField('Reason', 'Fraud');
  await fireEvent(screen.getByLabelText('Also suspend Orhan Kaya'), 'valueChange', true);
  await submitAndCloseSheet();

  expect(server.getRequests('decideReportCase')[0].body).toEqual({
    version: 3,
    outcome: 'upheld',
    reason: 'Fraud',
    suspendAuthor: true,
  });
});

describe('a reported recording', () => {
  const VALID_URL = '/media/a?expires=9999999999';

  function serveCase(server, media) {
    const snapshot = { id: '4', media: [{ id: 'a'.repeat(32), durationSeconds: 8, ...media }] };
    server.on('getReportCase', { status: 'open', snapshots: [snapshot] });
  }

  async function playRecording(label, media) {
    const server = createFakeServer();
    serveCase(server, media);
    await renderScreen('ReportCase', { params: { caseId: '9' }, account: MODERATOR, server });
    await pressButton(label);
    return { server, player: await screen.findByTestId('platform-Video') };
  }

  const playVideo = url => playRecording('Play the video', { mimeType: 'video/mp4', url });

  test.each([
    ['video/mp4', 'Play the video'],
    ['audio/mp4', 'Play the voice note'],
  ])('in %s plays from its URL', async (mimeType, label) => {
    const { player } = await playRecording(label, { mimeType, url: VALID_URL });

    expect(player).toHaveProp('uri', VALID_URL);
  });

  test('closes at its end', async () => {
    const { player } = await playVideo(VALID_URL);

    fireEvent(player, 'end');

    expect(screen.queryByTestId('platform-Video')).not.toBeOnTheScreen();
  });

  test('that cannot be played says so', async () => {
    const { player } = await playVideo(VALID_URL);

    fireEvent(player, 'error');

    expect(screen.getByText(i18n.t('common.files.openFailed'))).toBeOnTheScreen();
  });

  test('whose URL has expired plays from a new one', async () => {
    const { player, server } = await playVideo('/media/a?expires=1');
    serveCase(server, { mimeType: 'video/mp4', url: VALID_URL });

    fireEvent(player, 'error');

    await waitFor(() => expect(screen.getByTestId('platform-Video')).toHaveProp('uri', VALID_URL));
  });
});
