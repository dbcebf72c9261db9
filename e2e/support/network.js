import { randomUUID } from 'node:crypto';

import { createUniqueName } from './members';

function inviteMember(inviter, invitee) {
  return inviter.api.post('/connections', { userId: invitee.id });
}

export async function connectMembers(inviter, invitee) {
  await inviteMember(inviter, invitee);
  return invitee.api.post(`/connections/${inviter.id}/accept`);
}

/** Creates a community, which is listed at once. `values` overrides fields of the request. */
export function createOrganisation(admin, values) {
  return admin.api.post('/organisations', {
    clientId: randomUUID(),
    name: createUniqueName('Denim Club'),
    kind: 'community',
    country: 'TR',
    description: 'We meet every month.',
    ...values,
  });
}

export async function joinOrganisation(organisation, admin, member) {
  const path = `/organisations/${organisation.id}/join-requests`;
  await member.api.put(`${path}/me`);
  await admin.api.post(`${path}/${member.id}/approve`);
}
