import path from 'node:path';

import { createMember, createUniqueName, expect, getVisibleText, pickFiles, test } from './support';
import { createPost } from './support/feed';
import { createOrganisation, joinOrganisation } from './support/network';

// Tests share one database, so each has its own sector. Acceptance check 01 needs `leather` empty.
const getMediaPath = name => path.join(__dirname, '../dev/demo_media', name);
const VIDEO_PATH = getMediaPath('video_fabric.mp4');

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getPlayingVideos = page =>
  page
    .locator('video')
    .evaluateAll(videos =>
      videos.filter(video => !video.paused).map(({ src, muted }) => ({ src, muted })),
    );

function createMembers(sector) {
  return Promise.all([
    createMember({ name: createUniqueName('Dilnoza'), sectors: [sector] }),
    createMember({ sectors: [sector] }),
  ]);
}

async function createVideoPost(author) {
  const video = await author.api.upload(VIDEO_PATH, 'post_video');
  return createPost(author, { videoId: video.id });
}

test('a post with photos reaches a follower of its sector', async ({ openApp }) => {
  const [author, reader] = await createMembers('furniture');
  const text = createUniqueName('New oak chairs');
  const page = await openApp(author);
  await getButton(page, 'Write a post').click();
  await page.getByRole('textbox', { name: 'Text' }).fill(text);
  await getButton(page, 'Add photos').click();
  await pickFiles(page.getByRole('menuitem', { name: 'Photo library' }), [
    getMediaPath('felt_rug.jpg'),
    getMediaPath('kilim_carpet.jpg'),
  ]);
  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Your post is published')).toBeVisible();
  await expect(getVisibleText(page, text)).toBeVisible();

  const readerPage = await openApp(reader);
  await expect(readerPage.getByText(text)).toBeVisible();
  await getButton(readerPage, 'Photo 2 of 2').first().click();

  await expect(readerPage.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('following another sector brings its posts into the feed', async ({ openApp }) => {
  const post = await createPost(await createMember({ sectors: ['medical'] }));
  const page = await openApp(await createMember({ sectors: ['leather'] }));

  await getButton(page, 'Choose sectors').first().click();
  await page.getByRole('checkbox', { name: /^Medical/ }).click();
  await getButton(page, 'Done').click();

  await expect(page.getByText(post.text)).toBeVisible();
});

test('only the video in view plays, muted, and the pager goes on to the older one', async ({
  openApp,
}) => {
  const [author, reader] = await createMembers('automotive');
  const olderUrl = (await createVideoPost(author)).media[0].url;
  const newerUrl = (await createVideoPost(author)).media[0].url;
  const page = await openApp(reader, {
    beforeLoad: newPage => newPage.emulateMedia({ reducedMotion: 'no-preference' }),
  });
  await getButton(page, 'Watch the video').first().hover();
  await page.mouse.wheel(0, 150);
  await expect.poll(() => getPlayingVideos(page)).toEqual([{ src: newerUrl, muted: true }]);

  await getButton(page, 'Watch the video').first().click();
  await expect.poll(() => getPlayingVideos(page)).toEqual([{ src: newerUrl, muted: false }]);
  await page.mouse.wheel(0, 700);

  await expect.poll(() => getPlayingVideos(page)).toEqual([{ src: olderUrl, muted: false }]);
});

test('a recorded video is published', async ({ openApp }) => {
  const author = await createMember({ sectors: ['machinery'] });
  const page = await openApp(author, { permissions: ['camera', 'microphone'] });
  await getButton(page, 'Write a post').click();
  await getButton(page, 'Video').click();
  await getButton(page, 'Record a video').click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).toContainText('0:02');
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Play')).toBeVisible();

  await getButton(page, 'Publish').click();

  await expect(getButton(page, 'Watch the video').first()).toBeVisible();
});

test('swiping down closes the viewer, and only the shown story is seen', async ({ openApp }) => {
  const [author, reader] = await createMembers('cosmetics');
  const story = await createPost(author, { isStory: true, text: 'A long story. '.repeat(20) });
  await createPost(author, { isStory: true });
  const page = await openApp(reader);
  await getButton(page, `New stories: ${author.name}`).click();
  await getButton(page, 'Next story').hover();

  await page.mouse.down();
  await page.mouse.move(250, 700, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText(story.text)).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  const { items } = await reader.api.get('/stories');
  const { stories } = items.find(group => group.author.id === author.id);
  expect(stories.map(({ isSeen }) => isSeen)).toEqual([true, false]);
});

test("an organisation's post reaches its members and not its visitors", async ({ openApp }) => {
  const [admin, visitor] = await createMembers('tourism');
  const member = await createMember({ sectors: ['leather'] });
  const organisation = await createOrganisation(admin);
  await joinOrganisation(organisation, admin, member);
  const link = `ortak://organisations/${organisation.id}`;
  const text = createUniqueName('The annual meeting is on Friday');
  const adminPage = await openApp(admin, { link });
  await getButton(adminPage, 'New post').click();
  await adminPage.getByRole('textbox', { name: 'Text' }).fill(text);
  await getButton(adminPage, 'Publish').click();
  await expect(getVisibleText(adminPage, 'Members only')).toBeVisible();

  const [memberPage, visitorPage] = await Promise.all([
    openApp(member),
    openApp(visitor, { link }),
  ]);

  await expect(memberPage.getByText(text)).toBeVisible();
  await expect(visitorPage.getByText('There are no public posts')).toBeVisible();
});

test("blocking the author removes the author's post from the feed", async ({ openApp }) => {
  const [author, reader] = await createMembers('software');
  const post = await createPost(author);
  const page = await openApp(reader);

  await page.getByTestId(`post-${post.id}`).getByLabel('More actions').click();
  await page.getByRole('menuitem', { name: 'Block the author' }).click();
  await getButton(page, 'Block').click();

  await expect(page.getByText(post.text)).toBeHidden();
});
