const MODERATOR = 'selin@example.com';

const getButton = (page, name) => page.getByRole('button', { name });

/** Returns a scene's `link` to the case at `index` of a queue. */
function linkToCase(queue, index = 0) {
  return async ({ api }) => {
    const { items } = await api.get(`/moderation/${queue}`);
    return `ortak://moderation/${queue}/${items[index].id}`;
  };
}

function createQueueScene(category) {
  return {
    name: `${category}-queue`,
    member: MODERATOR,
    link: 'ortak://moderation',
    prepare: ({ page, t }) =>
      getButton(page, t(`moderation.queues.descriptions.${category}`)).click(),
  };
}

export default [
  { name: 'queues', member: MODERATOR, link: 'ortak://moderation' },
  createQueueScene('verification'),
  createQueueScene('report'),
  { name: 'verification-case', member: MODERATOR, link: linkToCase('verifications') },
  { name: 'certificate-case', member: MODERATOR, link: linkToCase('certificates') },
  { name: 'organisation-case', member: MODERATOR, link: linkToCase('organisations') },
  { name: 'report-case', member: MODERATOR, link: linkToCase('reports', 1), height: 1150 },
  {
    name: 'uphold',
    member: MODERATOR,
    link: linkToCase('reports', 1),
    prepare: ({ page, t }) => getButton(page, t('moderation.uphold.action')).click(),
  },
  { name: 'log', member: MODERATOR, link: 'ortak://moderation/decisions' },
  { name: 'suspended', member: MODERATOR, link: 'ortak://moderation/suspensions' },
  {
    name: 'report-sheet',
    member: 'aigerim@example.com',
    link: async ({ api }) => `ortak://products/${(await api.get('/products')).items[0].id}`,
    async prepare({ page, t }) {
      await getButton(page, t('common.moreActions')).click();
      await page.getByRole('menuitem', { name: t('moderation.report.action') }).click();
      await page.getByRole('radio', { name: t('moderation.reasons.prohibited') }).click();
    },
  },
];
