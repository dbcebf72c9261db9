import { StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';

import { CURRENCIES } from '../../src/api/generated/reference';
import { MEMBER_ROUTES } from '../../src/navigation/routes';
import { TABS } from '../../src/navigation/tabs';
import { createFakeServer } from './fakeServer';
import { OPERATIONS, resolveSchema } from './openapi';
import { renderApp } from './render';

const ACCOUNT = { companyId: '5', companyRole: 'admin', roles: ['moderator'] };
const PEER = { id: '2', name: 'Kerem Demir' };
const LIST_LENGTH = 2;
const IDLE_MS = 100;

const RECORD_IDS = {
  caseId: '3',
  companyId: '6',
  offerId: '7',
  organisationId: '8',
  postId: '9',
  productId: '10',
  requestId: '11',
  userId: '2',
};

/** The screens for which `RECORD_IDS` is not enough, or names more than one optional record. */
const PARAMS_BY_SCREEN = {
  Chat: { userId: '2' },
  OfferEditor: { requestId: '11' },
  ModerationQueue: { category: 'verification' },
  RequestEditor: { values: { sector: 'textiles', preferredCompanyId: '6' } },
  Stories: { authorId: '2' },
  WebPage: { page: 'terms' },
};

/** The reads whose screens need more than the defaults of their schema. */
const SAMPLE_REPLIES = {
  getChat: { peer: PEER },
  getExpert: { member: PEER },
  getOffer: { revisions: [{ n: 1 }] },
  getRates: { rates: Object.fromEntries(CURRENCIES.map(code => [code, 1])) },
  getRequest: { id: '11', sector: 'textiles' },
  listMessages: { items: [{ sequence: 2 }, { sequence: 1 }] },
  listStories: {
    items: [{ author: PEER, stories: [{ text: 'Fuar', expiresAt: '2100-01-01T00:00:00Z' }] }],
  },
};

/** Every tab but the first, where the tour starts, and every screen above the tabs. */
export const TOUR_SCREEN_NAMES = [...TABS.slice(1), ...MEMBER_ROUTES.slice(1)].map(
  ({ name }) => name,
);

function buildSampleReply({ responseSchema }, { params }) {
  const { properties } = resolveSchema(responseSchema);
  if (properties.items) {
    return { items: Array.from({ length: LIST_LENGTH }, () => ({})) };
  }
  return properties.id ? { id: Object.values(params).at(-1) } : {};
}

/** Resolves once no request has started for `IDLE_MS` of fake time. */
async function waitForIdle(getRequestCount) {
  let previousCount;
  do {
    previousCount = getRequestCount();
    await act(() => jest.advanceTimersByTimeAsync(IDLE_MS));
  } while (getRequestCount() !== previousCount);
}

/**
 * Starts the app against a server that has a sample reply to every read, for tests that visit each
 * screen. `holdReplies` delays the replies until `releaseReplies`, and `isHeld` those of the
 * launch too. It needs fake timers.
 */
export async function startScreenTour({ isHeld = false } = {}) {
  // The timers that an earlier tour left pending hold its app.
  jest.clearAllTimers();
  const server = createFakeServer();
  const requestNames = [];
  let heldReplies = isHeld ? [] : null;
  const waitForRequests = () => waitForIdle(() => requestNames.length);

  OPERATIONS.filter(({ method, responseSchema }) => method === 'get' && responseSchema)
    .filter(({ name }) => name !== 'getAccount')
    .forEach(operation =>
      server.on(operation.name, async request => {
        requestNames.push(operation.name);
        await new Promise(resolve => (heldReplies ? heldReplies.push(resolve) : resolve()));
        return SAMPLE_REPLIES[operation.name] ?? buildSampleReply(operation, request);
      }),
    );
  const { navigation } = await renderApp({ account: ACCOUNT, server });
  await waitForRequests();

  /** Runs `action`, and resolves the names of the reads that it caused. */
  async function recordRequests(action) {
    const startIndex = requestNames.length;
    await act(async () => action());
    await waitForRequests();
    return requestNames.slice(startIndex);
  }

  return {
    launchRequests: [...requestNames],
    openScreen: (name, params = PARAMS_BY_SCREEN[name] ?? RECORD_IDS) =>
      recordRequests(() =>
        TABS.some(tab => tab.name === name)
          ? navigation.navigate('Tabs', { screen: name })
          : navigation.navigate(name, params),
      ),
    returnToStart: () =>
      recordRequests(() =>
        navigation.dispatch(StackActions.popTo('Tabs', { screen: TABS[0].name })),
      ),
    holdReplies() {
      heldReplies = [];
    },
    releaseReplies: () =>
      recordRequests(() => {
        heldReplies.forEach(resolve => resolve());
        heldReplies = null;
      }),
  };
}
