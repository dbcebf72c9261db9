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
export { getVisibleText, openLink, pickFiles } from './pageActions';
export { getTranslator } from './translations';
