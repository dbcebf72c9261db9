const MIN_TOKEN_LIFETIME_MS = 30_000;

/** A thunk that downloads an offer's negotiation record, and resolves its local file. */
export function downloadOfferRecord(offerId) {
  return async (_dispatch, _getState, { platform, tokenManager }) => {
    // A download bypasses the HTTP client, which would refresh an expired token.
    if (tokenManager.getMillisecondsToExpiry() < MIN_TOKEN_LIFETIME_MS) {
      await tokenManager.refresh(tokenManager.getAccessToken());
    }
    return platform.files.download({
      url: `${platform.apiUrl}/offers/${offerId}/record`,
      name: `Ortak-${offerId}.pdf`,
      headers: { Authorization: `Bearer ${tokenManager.getAccessToken()}` },
    });
  };
}
