import { pressControl } from '../../../e2e/support';
import { e2eSettings } from '../../settings';

const MEMBER = 'aigerim@example.com';
const SESSION_PATHS = /^\/(users\/me$|socket\.io)/;

function openTab(name) {
  return { prepare: ({ page, t }) => pressControl(page, 'tab', t(`navigation.tabs.${name}`)) };
}

function openFirstRecord(path, query) {
  return { link: async ({ api }) => `ortak:/${path}/${(await api.get(path, query)).items[0].id}` };
}

const SCREENS = {
  discover: {},
  trade: openTab('Trade'),
  messages: openTab('Messages'),
  network: openTab('Network'),
  product: openFirstRecord('/products', { q: 'kayısı' }),
  request: openFirstRecord('/requests', { stage: 'active' }),
  card: openFirstRecord('/users', { q: 'elif' }),
  markets: { link: 'ortak://markets' },
};

/** Returns a scene's `beforeLoad` that hands every API request after sign-in to `handleRoute`. */
function interceptApi(handleRoute) {
  const isIntercepted = url =>
    url.origin === e2eSettings.apiUrl && !SESSION_PATHS.test(url.pathname);
  return page => page.route(isIntercepted, handleRoute);
}

function defineStateScenes([name, screen]) {
  const scene = { ...screen, member: MEMBER };
  const waitFor = findElement => async context => {
    await screen.prepare?.(context);
    await findElement(context).filter({ visible: true }).first().waitFor();
  };
  return [
    {
      ...scene,
      name: `${name}-loading`,
      isLoading: true,
      beforeLoad: interceptApi(() => {}),
      prepare: waitFor(({ page }) => page.getByRole('progressbar')),
    },
    {
      ...scene,
      name: `${name}-error`,
      beforeLoad: interceptApi(route => route.abort()),
      prepare: waitFor(({ page, t }) => page.getByRole('button', { name: t('common.retry') })),
    },
    { ...scene, name: `${name}-offline`, isOffline: true },
  ];
}

export default Object.entries(SCREENS).flatMap(defineStateScenes);
