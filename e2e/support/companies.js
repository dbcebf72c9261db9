import { randomUUID } from 'node:crypto';

import { createUniqueName } from './members';

/** Creates a company with `member` as its admin, in the member's city and sectors. */
export function createCompany(member, values) {
  const { country, city, sectors } = member;
  return member.api.post('/companies', {
    name: createUniqueName('Tekstil'),
    country,
    city,
    sectors,
    ...values,
  });
}

/** Adds an active product to the company of `admin`. */
export function createProduct(admin, values) {
  return admin.api.post('/products', {
    clientId: randomUUID(),
    title: createUniqueName('Denim'),
    moq: '1000',
    unit: 'metre',
    currency: 'USD',
    ...values,
  });
}

/** Puts `member` on the team of `company`, of which `admin` is an admin. */
export async function joinTeam(member, { company, admin, role = 'member' }) {
  const invitation = await admin.api.post(`/companies/${company.id}/invitations`, {
    userId: member.id,
    role,
  });
  await member.api.post(`/team-invitations/${invitation.id}/accept`);
}
