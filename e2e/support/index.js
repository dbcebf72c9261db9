export { expect } from '@playwright/test';

export { createApiClient } from './apiClient';
export { test } from './fixtures';
export {
  createMember,
  createMemberWithoutProfile,
  createModerator,
  createPhoneNumber,
  createUniqueName,
  getAuthCode,
  signInDemoMember,
} from './members';
export {
  getVisibleControl,
  getVisibleText,
  openLink,
  pickFiles,
  pressControl,
} from './pageActions';
export { getTranslator } from './translations';
