import path from 'node:path';

import { createMember } from '../../../e2e/support';
import { createCompany } from '../../../e2e/support/companies';

const DOCUMENT_PATH = path.join(__dirname, '../../demo_media/marble_slab.jpg');

const getVerificationLink = ({ member }) => `ortak://companies/${member.companyId}/verification`;

async function createAdmin() {
  const member = await createMember();
  return { ...member, companyId: (await createCompany(member)).id };
}

async function createApplicant() {
  const admin = await createAdmin();
  const document = await admin.api.upload(DOCUMENT_PATH, 'verification_document');
  await admin.api.put(`/companies/${admin.companyId}/verification`, {
    taxNumber: '1234567890',
    documentIds: [document.id],
  });
  return admin;
}

async function rejectCase(route) {
  const response = await route.fetch();
  const rejection = {
    status: 'rejected',
    rejectReason: 'The tax number in the document differs from the one that you entered.',
    decidedAt: new Date().toISOString(),
  };
  await route.fulfill({ response, json: { ...(await response.json()), ...rejection } });
}

export default [
  { name: 'not-submitted', member: createAdmin, link: getVerificationLink },
  {
    name: 'editor',
    member: createAdmin,
    link: getVerificationLink,
    prepare: ({ page, t }) =>
      page.getByRole('button', { name: t('verification.statuses.none.action') }).click(),
  },
  { name: 'pending', member: createApplicant, link: getVerificationLink },
  {
    name: 'rejected',
    member: createApplicant,
    link: getVerificationLink,
    beforeLoad: page => page.route(/\/companies\/\d+\/verification$/, rejectCase),
  },
  { name: 'verified', member: 'elif@example.com', link: getVerificationLink },
];
