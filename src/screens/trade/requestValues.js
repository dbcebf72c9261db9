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

/** Returns the RequestEditor's route params for the draft `request`, or its copy `requestId`. */
export function getDraftParams(request, requestId = request.id) {
  const { sector, progress } = request;
  return { requestId, values: { sector, preferredCompanyId: progress?.preferredCompanyId } };
}

export function createRequestBody({ attachments, ...values }, { publish }) {
  return { ...values, attachmentIds: attachments.map(media => media.id), publish };
}
