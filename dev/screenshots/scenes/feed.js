import { createMember, pickFiles } from '../../../e2e/support';
import { createPost } from '../../../e2e/support/feed';

const BUYER = { member: 'aigerim@example.com' };
const SUPPLIER = { member: 'elif@example.com' };

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function openStory({ page, t }, name) {
  await page.getByRole('button', { name }).first().click();
  await pressButton(page, t('feed.pause'));
}

async function createMemberWithTextStory() {
  const member = await createMember({ name: 'Deniz Aksoy', sectors: ['tourism'] });
  await createPost(member, { isStory: true, text: 'Bu hafta Taşkent fuarındayız. Stand B12.' });
  return member;
}

async function openVideoComposer({ page, t }) {
  await pressButton(page, t('feed.write'));
  await pressButton(page, t('feed.composer.video'));
}

export default [
  { ...BUYER, name: 'discover' },
  { ...BUYER, name: 'posts', height: 1800 },
  { name: 'empty', member: () => createMember({ sectors: ['leather'] }) },
  {
    ...BUYER,
    name: 'post-menu',
    prepare: ({ page, t }) => pressButton(page, t('common.moreActions')),
  },
  { ...BUYER, name: 'photo-story', prepare: scene => openStory(scene, /Kerem Demir/) },
  {
    name: 'text-story',
    member: createMemberWithTextStory,
    prepare: scene => openStory(scene, new RegExp(scene.member.name)),
  },
  {
    ...BUYER,
    name: 'post',
    link: async ({ api }) => `ortak://posts/${(await api.get('/posts')).items[1].id}`,
  },
  {
    ...BUYER,
    name: 'videos',
    async prepare({ page, t }) {
      await page.getByText('Dilnoza Karimova').hover();
      await page.mouse.wheel(0, 1200);
      await pressButton(page, t('feed.video.open'));
    },
  },
  {
    ...SUPPLIER,
    name: 'composer',
    height: 1000,
    prepare: ({ page, t }) => pressButton(page, t('feed.write')),
  },
  {
    ...SUPPLIER,
    name: 'composer-video',
    async prepare({ page, t }) {
      await openVideoComposer({ page, t });
      const chooseButton = page.getByRole('button', { name: t('feed.composer.chooseVideo') });
      await pickFiles(chooseButton, ['dev/demo_media/video_fabric.mp4']);
      await page.getByRole('button', { name: t('feed.play') }).waitFor();
    },
  },
  {
    ...SUPPLIER,
    name: 'recorder',
    permissions: ['camera', 'microphone'],
    async prepare({ page, t }) {
      await openVideoComposer({ page, t });
      await pressButton(page, t('feed.recorder.title'));
      await pressButton(page, t('feed.recorder.start'));
    },
  },
  {
    ...BUYER,
    name: 'organisation-posts',
    height: 1100,
    async link({ api }) {
      const { items } = await api.get('/memberships', { role: 'admin' });
      return `ortak://organisations/${items[0].id}`;
    },
  },
];
