export function getEmptyValues(account) {
  return {
    title: '',
    description: '',
    sector: null,
    quantity: null,
    unit: null,
    targetPrice: null,
    currency: account.baseCurrency,
    deliveryCountry: account.country,
    deadline: null,
    attachments: [],
    preferredCompanyId: null,
  };
}

export function getDraftValues(draft) {
  return {
    title: draft.title,
    description: draft.description,
    sector: draft.sector,
    quantity: draft.quantity,
    unit: draft.unit,
    targetPrice: draft.targetPrice,
    currency: draft.currency,
    deliveryCountry: draft.deliveryCountry,
    deadline: draft.deadline,
    attachments: draft.attachments,
    preferredCompanyId: draft.progress?.preferredCompanyId ?? null,
  };
}

export function getProductValues(product) {
  return {
    title: product.title,
    sector: product.sector,
    quantity: product.moq,
    unit: product.unit,
    preferredCompanyId: product.companyId,
  };
}

export function getCompanyValues(company) {
  return { sector: company.sectors[0] ?? null, preferredCompanyId: company.id };
}

export function createRequestBody({ attachments, ...values }, { publish }) {
  return { ...values, attachmentIds: attachments.map(media => media.id), publish };
}
