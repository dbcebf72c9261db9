export { createFakeChat } from './fakeChat';
export { createFakeFile, createFakePlatform } from './fakePlatform';
export { createFakeServer, createTokens } from './fakeServer';
export { pressButton, pressConfirmation, pressControl } from './interactions';
export { Refusal } from './recordStore';
export { buildRecord } from './records';
export { renderApp, renderComponent, renderScreen } from './render';
export { startRuntime } from './runtime';
export { startScreenTour, TOUR_SCREEN_NAMES } from './screenTour';
