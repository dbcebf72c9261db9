import { randomInt, randomUUID } from 'node:crypto';

import { createApiClient } from './apiClient';

/**
 * The fields of `GET /users/me`, with the member's sign-in contact and an API client.
 * @typedef {{id: string, name: string, language: string, contact: object, api: object}} Member
 */

const anonymousApi = createApiClient();

/** Returns `prefix` with a random word after it, which search finds and no other test uses. */
export function createUniqueName(prefix) {
  const letters = Array.from({ length: 8 }, () => String.fromCharCode(randomInt(97, 123)));
  return `${prefix} Q${letters.join('')}`;
}

/** Returns a Turkish mobile number in E.164 form, outside the range of the demo logins. */
export function createPhoneNumber() {
  return `+90542${randomInt(1_000_000, 10_000_000)}`;
}

/** Signs `contact`, `{phone}` or `{email}`, in on a new device. */
export function createSession(contact) {
  return anonymousApi.post('/dev/sessions', contact);
}

/** @returns {Promise<Member>} */
async function signIn(contact, profileChanges) {
  const { accessToken, user } = await createSession(contact);
  const api = createApiClient(accessToken);
  const profile = profileChanges ? await api.patch('/users/me', profileChanges) : user;
  return { ...profile, contact, api };
}

function createEmailContact() {
  return { email: `${randomUUID()}@example.com` };
}

/** Creates a member who has signed in but not completed onboarding. */
export function createMemberWithoutProfile() {
  return signIn(createEmailContact());
}

/** Creates an onboarded member. `profile` overrides fields of `PATCH /users/me`. */
export function createMember(profile) {
  return signIn(createEmailContact(), {
    name: createUniqueName('Deniz'),
    title: 'Export manager',
    country: 'TR',
    city: 'İstanbul',
    sectors: ['textiles'],
    language: 'en',
    ...profile,
  });
}

export async function createModerator(profile) {
  const member = await createMember(profile);
  await anonymousApi.post('/dev/moderators', { userId: member.id });
  return member;
}

/** Signs in the demo login whose name, phone or e-mail address is `identifier`. */
export async function signInDemoMember(identifier, profileChanges) {
  const logins = await anonymousApi.get('/dev/logins');
  const login = logins.find(({ name, phone, email }) => [name, phone, email].includes(identifier));
  if (!login) {
    throw new Error(`No demo login is "${identifier}". Was the stack started with --seed?`);
  }
  return signIn(login.phone ? { phone: login.phone } : { email: login.email }, profileChanges);
}

/** Returns the newest code sent to `recipient`, an E.164 number or an e-mail address. */
export async function getAuthCode(recipient) {
  const codes = await anonymousApi.get('/dev/auth-codes');
  return codes.find(entry => entry.recipient === recipient)?.code;
}
