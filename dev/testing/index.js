export { createFakeChat } from './fakeChat';
export { createFakeFile, createFakePlatform } from './fakePlatform';
export { createFakeServer, createTokens } from './fakeServer';
export { buildRecord } from './records';
export { Refusal } from './recordStore';
export { renderApp, renderComponent, renderScreen } from './render';
export { startRuntime } from './runtime';
