import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildRecord,
  createFakeFile,
  createFakeServer,
  pressControl,
  renderApp,
  renderScreen,
} from '../../../dev/testing';
import { i18n } from '../../i18n';

const AUTHOR = { id: '7', name: 'Dilnoza Karimova' };
const POST = { kind: 'post', author: AUTHOR, organisation: null, isPublic: true, sourceLang: 'en' };
const VIDEO_FILE = { name: 'loom.mp4', mimeType: 'video/mp4', durationMs: 8000 };

async function renderPost(values) {
  const server = createFakeServer();
  const post = server.add('Post', { ...POST, text: 'The adras is ready', ...values });
  const app = await renderScreen('Post', { params: { postId: post.id }, server });
  await screen.findByText(post.text);
  return { ...app, post };
}

describe('the feed', () => {
  test('a sector chip requests the posts of that sector', async () => {
    const { server } = await renderApp();

    await pressControl('button', 'Metals');

    await waitFor(() => expect(server.getRequests('listPosts').at(-1).query.sector).toBe('metals'));
  });

  test('the chosen sectors are saved once while the reply is pending', async () => {
    const server = createFakeServer();
    server.add('Post', POST);
    server.on('updateAccount', () => new Promise(() => {}));
    await renderApp({ account: { sectors: ['textiles'] }, server });
    await screen.findByText(AUTHOR.name);

    await pressControl('button', 'Choose sectors');
    await pressControl('checkbox', 'Metals');
    await pressControl('button', 'Done');

    await waitFor(() => expect(screen.queryByText('Done')).not.toBeOnTheScreen());
    await waitFor(() =>
      expect(server.getRequests('updateAccount').map(({ body }) => body)).toEqual([
        { sectors: ['textiles', 'metals'] },
      ]),
    );
  });

  test('unfollowing every sector saves nothing', async () => {
    const server = createFakeServer();
    server.add('Post', POST);
    await renderApp({ account: { sectors: ['textiles'] }, server });
    await screen.findByText(AUTHOR.name);

    await pressControl('button', 'Choose sectors');
    await pressControl('checkbox', 'Textiles');
    await pressControl('button', 'Done');

    expect(await screen.findByText(/Follow at least one sector/)).toBeOnTheScreen();
    expect(server.getRequests('updateAccount')).toEqual([]);
  });
});

describe('a post', () => {
  test('under review says so', async () => {
    await renderPost({ isUnderReview: true });

    expect(screen.getByText('Under review')).toBeOnTheScreen();
  });

  test('with six photos counts the two that have no tile', async () => {
    const media = [1, 2, 3, 4, 5, 6].map(id =>
      buildRecord('Media', { id: String(id), mimeType: 'image/jpeg' }),
    );

    await renderPost({ media });

    expect(screen.getByText('+2')).toBeOnTheScreen();
  });

  test('is shared with its link', async () => {
    const { platform, post } = await renderPost();

    await pressControl('button', 'More actions');
    await pressControl('menuitem', 'Share');

    await waitFor(() =>
      expect(platform.sharing.shareText).toHaveBeenCalledWith({
        text: 'A post by Dilnoza Karimova on Ortak',
        url: `ortak://posts/${post.id}`,
      }),
    );
  });

  test('for members only cannot be shared', async () => {
    await renderPost({ isPublic: false });

    await pressControl('button', 'More actions');

    expect(await screen.findByRole('menuitem', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.queryByRole('menuitem', { name: 'Share' })).not.toBeOnTheScreen();
  });

  test('is reported from its menu', async () => {
    const { post, server } = await renderPost();

    await pressControl('button', 'More actions');
    await pressControl('menuitem', 'Report');
    await pressControl('radio', 'Fraud or scam');
    await pressControl('button', i18n.t('moderation.report.submit'));

    expect(await screen.findByText(i18n.t('moderation.report.sent'))).toBeOnTheScreen();
    expect(server.getRequests('createReport').map(({ body }) => body)).toEqual([
      { targetType: 'post', targetId: post.id, reason: 'fraud', comment: '' },
    ]);
  });

  test('cannot be reported by its author', async () => {
    await renderPost({ author: { id: '1' }, canDelete: true });

    await pressControl('button', 'More actions');

    expect(await screen.findByRole('menuitem', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('menuitem', { name: 'Report' })).not.toBeOnTheScreen();
  });

  test('is no longer available after it is deleted', async () => {
    await renderPost({ canDelete: true });

    await pressControl('button', 'More actions');
    await pressControl('menuitem', 'Delete');
    await pressControl('button', 'Delete');

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  const renderComposer = params =>
    renderScreen('PostComposer', { params, account: { sectors: ['textiles'] } });

  async function pickVideo(platform, file) {
    platform.pickers.pickVideo.mockResolvedValueOnce(createFakeFile({ ...VIDEO_FILE, ...file }));
    await pressControl('button', 'Video');
    await pressControl('button', 'Choose a video');
  }

  test('refuses an empty post', async () => {
    const { server } = await renderComposer();

    await pressControl('button', 'Publish');

    expect(await screen.findByText('Write something, or add a photo or a video')).toBeOnTheScreen();
    expect(server.getRequests('createPost')).toEqual([]);
  });

  test.each([
    ['61 s', { durationMs: 61_000 }, /longer than 60 seconds/],
    ['101 MB', { size: 101 * 1024 * 1024 }, /larger than 100 MB/],
  ])('refuses a video of %s before the upload', async (_name, file, expectedLimit) => {
    const { platform, server } = await renderComposer();

    await pickVideo(platform, file);

    expect(await screen.findByText('loom.mp4')).toBeOnTheScreen();
    expect(screen.getByText(expectedLimit)).toBeOnTheScreen();
    expect(server.getRequests('uploadMedia')).toEqual([]);
  });

  test('publishes a video story whose upload was retried', async () => {
    const { platform, server } = await renderComposer({ isStory: true });
    server.fail('uploadMedia');
    await pickVideo(platform);
    await screen.findByRole('alert');
    server.restore('uploadMedia');
    server.on('uploadMedia', { id: 'a'.repeat(32), mimeType: 'video/mp4' });

    await pressControl('button', 'Upload again: loom.mp4');
    await pressControl('button', 'Publish');

    expect(server.getRequests('createPost')[0].body).toMatchObject({
      isStory: true,
      videoId: 'a'.repeat(32),
    });
  });

  test('a post that is changed after a lost reply gets a new client id', async () => {
    const { server } = await renderComposer();
    server.fail('createPost');
    const textField = await screen.findByLabelText(i18n.t('feed.composer.text'));
    fireEvent.changeText(textField, 'Denim is in stock');
    await pressControl('button', 'Publish');
    await screen.findByText('Check your connection and try again.');

    fireEvent.changeText(textField, 'Denim is in stock from Monday');
    await pressControl('button', 'Publish');

    const [first, second] = server.getRequests('createPost');
    expect(second.body.clientId).not.toBe(first.body.clientId);
  });

  describe('with a cancelled video upload', () => {
    async function cancelUpload() {
      const app = await renderComposer();
      let sendReply;
      app.server.on('uploadMedia', () => new Promise(resolve => (sendReply = resolve)));
      await pickVideo(app.platform);
      await waitFor(() => expect(app.server.getRequests('uploadMedia')).toHaveLength(1));
      await pressControl('button', i18n.t('common.uploads.cancel', { name: 'loom.mp4' }));
      return { ...app, sendReply };
    }

    test('aborts the request', async () => {
      const { server } = await cancelUpload();

      expect(server.getRequests('uploadMedia')[0].signal.aborted).toBe(true);
    });

    test('attaches nothing when the reply still arrives', async () => {
      const { sendReply } = await cancelUpload();

      await act(async () => sendReply({ id: 'a'.repeat(32), mimeType: 'video/mp4' }));

      expect(screen.getByRole('button', { name: 'Choose a video' })).toBeOnTheScreen();
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
  });

  test('keeps the text and the client id after a lost reply', async () => {
    const { server } = await renderComposer();
    server.fail('createPost');
    await fireEvent.changeText(await screen.findByLabelText('Text'), 'New colours');

    await pressControl('button', 'Publish');
    await pressControl('button', 'Publish');

    const [first, second] = server.getRequests('createPost').map(({ body }) => body);
    expect(first.text).toBe('New colours');
    expect(second).toEqual(first);
  });

  test('links to the settings when the microphone is denied', async () => {
    const { platform } = await renderComposer();
    platform.simulate.denyPermission('microphone');

    await pressControl('button', 'Video');
    await pressControl('button', 'Record a video');

    expect(await screen.findByText(/Microphone access is off/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
