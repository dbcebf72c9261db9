import { randomUUID } from 'node:crypto';

import { addDays } from '../../src/utils/dates';
import { createCompany, createProduct } from './companies';
import { createMember, createUniqueName } from './members';

/** Returns the admin of a new company in Kazakhstan, with that company as `company`. */
export async function createBuyer(profile) {
  const member = await createMember({ country: 'KZ', city: 'Almaty', ...profile });
  return { ...member, company: await createCompany(member, { name: createUniqueName('Alatau') }) };
}

/**
 * Returns the admin of a new company, with its `company` and one `product`. All tests share the
 * database, so the product is exported to Kazakhstan, which keeps the company among the 50 matches.
 */
export async function createSupplier(profile) {
  const member = await createMember(profile);
  const company = await createCompany(member);
  return { ...member, company, product: await createProduct(member, { exportCountries: ['KZ'] }) };
}

/** Publishes a request for delivery to Kazakhstan, and returns its `id` and `title`. */
export async function publishRequest(buyer, values) {
  const body = {
    clientId: randomUUID(),
    title: createUniqueName('Denim'),
    sector: 'textiles',
    quantity: '12000',
    unit: 'metre',
    currency: 'USD',
    deliveryCountry: 'KZ',
    deadline: addDays(Date.now(), 10),
    publish: true,
    ...values,
  };
  const { id } = await buyer.api.post('/requests', body);
  return { id, title: body.title };
}

export function buildTerms(terms) {
  return {
    clientId: randomUUID(),
    unitPrice: '3.35',
    currency: 'USD',
    quantity: '12000',
    leadTimeDays: 28,
    incoterm: 'FCA',
    ...terms,
  };
}

export function submitOffer(supplier, request, terms) {
  return supplier.api.post(`/requests/${request.id}/offers`, buildTerms(terms));
}
